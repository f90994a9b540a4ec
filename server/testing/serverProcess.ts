import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_ENTRY_POINT = path.join(__dirname, '..', 'main.ts');
const LISTENING_URL_PATTERN = /http:\/\/127\.0\.0\.1:\d+/;

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/** Runs `entryPoint` in a child process on a free loopback port, and waits until it prints its URL. */
export async function spawnServer(
  environment: Record<string, string>,
  entryPoint: string = SERVER_ENTRY_POINT,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const match = LISTENING_URL_PATTERN.exec(line);
      if (match) resolve(match[0]);
    });
    exit.then(
      ([code]) => reject(new Error(`${entryPoint} exited with code ${code} before listening`)),
      reject,
    );
  });
  return {
    url,
    async stop() {
      child.kill('SIGTERM');
      await exit;
      return child.exitCode;
    },
  };
}
