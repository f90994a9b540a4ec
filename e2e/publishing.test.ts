import { execFile } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { spawnServer } from '../server/testing/serverProcess';
import { createTemporaryDatabase } from '../server/testing/temporaryDatabase';
import { test as baseTest, expect, SHIPPED_CONTENT } from './support/fixtures';
import { sendFeedback } from './support/flows';
import { FIRST_EVENT } from './support/shippedRecords';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const CORRECTED_TITLE = 'A title that the editor corrected';
const MESSAGE = 'شكرًا, the new title is right.';

interface Publisher {
  apiUrl: string;
  /** Runs an npm script against the publisher's database, and resolves with its standard output. */
  runScript(name: string, ...args: string[]): Promise<string>;
}

const test = baseTest.extend<{ publisher: Publisher }>({
  publisher: async ({ page }, provide) => {
    const database = await createTemporaryDatabase();
    const environment = { DATABASE_URL: database.url };
    const server = await spawnServer(environment);
    // The production server sends no CORS headers, which only a browser needs.
    await page.route(`${server.url}/**`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        headers: { ...response.headers(), 'access-control-allow-origin': '*' },
      });
    });
    await provide({
      apiUrl: server.url,
      async runScript(name, ...args) {
        const options = { cwd: PROJECT_DIRECTORY, env: { ...process.env, ...environment } };
        return (await promisify(execFile)('npm', ['run', '--silent', name, '--', ...args], options)).stdout;
      },
    });
    await page.unrouteAll({ behavior: 'wait' });
    await server.stop();
    await database.drop();
  },
});

async function createCorrectedContent(contentDirectory: string) {
  await cp(path.join(PROJECT_DIRECTORY, 'content'), contentDirectory, { recursive: true });
  const eventPath = path.join(contentDirectory, 'events', `${FIRST_EVENT.id}.yaml`);
  const eventYaml = await readFile(eventPath, 'utf8');
  await writeFile(eventPath, eventYaml.replace(/^title_en: .*$/m, `title_en: ${CORRECTED_TITLE}`));
}

test("on PostgreSQL, a publish reaches the reader and the reader's feedback reaches the editor", async ({
  phone,
  publisher,
}, testInfo) => {
  test.slow();
  const contentDirectory = testInfo.outputPath('content');
  await createCorrectedContent(contentDirectory);
  await phone.launch({ apiUrl: publisher.apiUrl });
  await expect(phone.getButton(FIRST_EVENT.title_en)).toBeVisible();

  const publishOutput = await publisher.runScript(
    'content:publish',
    `--content=${contentDirectory}`,
    '--baseline=content',
    '--yes',
  );
  expect(publishOutput).toContain(`Published version ${SHIPPED_CONTENT.version + 1}`);
  await phone.relaunch();
  await phone.tapButton(CORRECTED_TITLE);

  await phone.tapButton('Suggest a correction');
  await sendFeedback(phone, MESSAGE);
  await expect(phone.getText(/^Sent$/)).toBeVisible();
  const listOutput = await publisher.runScript('feedback:list');
  expect(listOutput).toContain(`correction  event ${FIRST_EVENT.id}`);
  expect(listOutput).toContain(MESSAGE);
});
