import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const configuredPath: string | undefined = process.env.CHROMIUM_PATH;
  const searchPath: string = process.env.PATH ?? '';
  const candidates = configuredPath
    ? [configuredPath]
    : searchPath
        .split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const chromiumPath = candidates.find((candidate) => existsSync(candidate));
  if (!chromiumPath) {
    throw new Error('Chromium was not found. Install it on PATH, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}
