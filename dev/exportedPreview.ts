import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

export interface ExportedPreview {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview and serves it on loopback. A development build logs React's warnings. */
export async function serveExportedPreview(mode: 'development' | 'production'): Promise<ExportedPreview> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'makkah-preview-'));
  const modeArguments = mode === 'development' ? ['--dev', '--no-minify'] : [];
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
      ...modeArguments,
    ],
    {
      cwd: __dirname,
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    },
  );

  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    async stop() {
      await server.close();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
