import type { ContentPayload } from '../../src/core/content/contentSchema';
import { buildEvent } from './build/buildEvent';
import { buildMosque } from './build/buildMosque';
import { buildSite } from './build/buildSite';
import { findCrossRecordProblems } from './build/crossChecks';
import type { ContentProblem } from './contentProblem';
import { readEventFiles } from './input/eventFiles';
import { readJourneyFile } from './input/journeyFile';
import { readMosqueTable } from './input/mosqueTable';
import { readSiteTable } from './input/siteTable';
import { getValues } from './input/sourceRecord';
import { readVersionFile } from './input/versionFile';

export { formatProblem } from './contentProblem';

type BuildResult = { payload: ContentPayload; problems: [] } | { payload: null; problems: ContentProblem[] };

/** Validates the editor's files in `contentDirectory` and builds the payload that the app reads. */
export function buildContent(contentDirectory: string): BuildResult {
  const versionFile = readVersionFile(contentDirectory);
  const eventFiles = readEventFiles(contentDirectory);
  const mosqueTable = readMosqueTable(contentDirectory);
  const siteTable = readSiteTable(contentDirectory);
  const journeyFile = readJourneyFile(contentDirectory);

  const fileProblems = [versionFile, eventFiles, mosqueTable, siteTable, journeyFile].flatMap(
    (result) => result.problems,
  );
  const [versionRecord] = versionFile.records;
  // Links are checked only between valid records, since a link to an invalid record would look broken.
  if (fileProblems.length > 0 || !versionRecord) return { payload: null, problems: fileProblems };

  const crossRecordProblems = findCrossRecordProblems({
    events: eventFiles.records,
    mosques: mosqueTable.records,
    sites: siteTable.records,
    journeys: journeyFile.records,
  });
  if (crossRecordProblems.length > 0) return { payload: null, problems: crossRecordProblems };

  const { version, updated_at: updatedAt } = versionRecord.value;
  const sites = getValues(siteTable.records);
  const events = sites
    .flatMap((site) =>
      getValues(eventFiles.records)
        .filter((file) => file.site === site.id)
        .map((file) => buildEvent(file, site, updatedAt)),
    )
    .sort((first, second) => first.sort_order - second.sort_order);

  const payload = {
    version,
    events,
    mosques: getValues(mosqueTable.records).map((row) => buildMosque(row, { events, sites, updatedAt })),
    sites: sites.filter((site) => events.some((event) => event.site_id === site.id)).map(buildSite),
    journeys: getValues(journeyFile.records),
  };
  return { payload, problems: [] };
}
