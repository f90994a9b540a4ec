import { generateCities } from './cities/generateCities';
import { buildContent } from './content/buildContent';
import { reportProblems } from './content/commandLine';
import { writeContent } from './content/writeContent';

const CONTENT_DIRECTORY = 'content';
const OUTPUT_DIRECTORY = 'generated';

generateCities(OUTPUT_DIRECTORY);

const { payload, problems } = buildContent(CONTENT_DIRECTORY);
if (payload) {
  writeContent(payload, OUTPUT_DIRECTORY);
  console.log(`Generated ${payload.events.length} events and ${payload.mosques.length} mosques.`);
} else {
  reportProblems(problems, 'The content was not generated.');
}
