import { parseArgs } from 'node:util';
import { buildContent } from './buildContent';
import { CONTENT_DIRECTORY_OPTION, reportProblems, runCommand } from './commandLine';

runCommand('npm run content:check -- [--content DIR]', () => {
  const { values } = parseArgs({ options: CONTENT_DIRECTORY_OPTION });
  const { payload, problems } = buildContent(values.content);
  if (!payload) return reportProblems(problems, 'Edit the files, then check again.');

  const { events, mosques, sites, journeys } = payload;
  console.log(
    `No problems. Events: ${events.length}, mosques: ${mosques.length}, sites in use: ${sites.length}, journeys: ${journeys.length}.`,
  );
});
