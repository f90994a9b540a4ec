import { parseArgs } from 'node:util';
import { CONTENT_DIRECTORY_OPTION, reportProblems, reportUsageError, runCommand } from './commandLine';
import { formatImportReport } from './import/formatImportReport';
import { importMosques } from './import/importMosques';

const USAGE = 'npm run content:import -- FILE [--dry-run] [--content DIR]';
const OPTIONS = { ...CONTENT_DIRECTORY_OPTION, 'dry-run': { type: 'boolean', default: false } } as const;

runCommand(USAGE, () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    return reportUsageError('Name one CSV or GeoJSON file to import.', USAGE);
  }
  const { report, problems } = importMosques(filePath, values.content, { isDryRun: values['dry-run'] });
  if (report) console.log(formatImportReport(report));
  else reportProblems(problems, 'Nothing was imported.');
});
