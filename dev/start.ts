import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import getPort from 'get-port';
import type { ContentPayload } from '../src/core/content/contentSchema';
import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';
import { createFakeServer } from './server/fakeServer';

const CONTENT_PATH = path.join(__dirname, '../generated/content.json');
const PREFERRED_PREVIEW_PORT = 8081;
const PREFERRED_SERVER_PORT = 8090;

async function startPreview(): Promise<void> {
  const server = createFakeServer(() => JSON.parse(readFileSync(CONTENT_PATH, 'utf8')) as ContentPayload);
  const apiUrl = await server.listen({
    host: '127.0.0.1',
    port: await getPort({ port: PREFERRED_SERVER_PORT }),
  });
  const previewPort = await getPort({ port: PREFERRED_PREVIEW_PORT });
  console.log(`\nPreview:         http://localhost:${previewPort}\nStand-in server: ${apiUrl}\n`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', String(previewPort)],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

void startPreview();
