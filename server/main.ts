import { loadEnvironment, parseServerSettings } from './settings';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const server = await startServer(parseServerSettings(loadEnvironment()));
  await new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  await server.stop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
