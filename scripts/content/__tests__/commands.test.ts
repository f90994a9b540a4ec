import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildContent } from '../buildContent';
import { writeContent } from '../writeContent';
import { createContentDirectory, createEventYaml } from './contentFixture';

const runScript = (script, ...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, '..', script), ...args], { encoding: 'utf8' });

function generateManifest(files) {
  const directory = createContentDirectory(files);
  writeContent(buildContent(directory).payload, directory);
  return JSON.parse(readFileSync(join(directory, 'content-manifest.json'), 'utf8'));
}

test('content:check succeeds on valid content', () => {
  expect(runScript('checkCommand.ts', '--content', createContentDirectory())).toMatchObject({ status: 0, stdout: expect.stringContaining('No problems') });
});

test('content:check fails and prints each problem', () => {
  const directory = createContentDirectory({ 'events/call.yaml': createEventYaml({ era: 'x' }) });
  expect(runScript('checkCommand.ts', '--content', directory)).toMatchObject({ status: 1, stderr: expect.stringContaining('events/call.yaml, line 3, era:') });
});

test('content:import prints its report', () => {
  const directory = createContentDirectory();
  expect(runScript('importCommand.ts', join(directory, 'mosques.csv'), '--content', directory)).toMatchObject({ status: 0, stdout: expect.stringContaining('already in the table: 1') });
});

test('content:import answers an unknown option with its usage', () => {
  expect(runScript('importCommand.ts', '--force')).toMatchObject({ status: 1, stderr: expect.stringContaining('Usage: npm run content:import') });
});

test('the manifest counts events plus mosques', () => {
  expect(generateManifest()).toMatchObject({ version: 3, item_count: 2 });
});

test("the manifest's hash changes with the content at the same version", () => {
  const editedFiles = { 'events/call.yaml': createEventYaml({ title_en: 'Edited' }) };
  expect(generateManifest(editedFiles).hash).not.toBe(generateManifest().hash);
});
