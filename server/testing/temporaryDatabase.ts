import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { withClient } from '../database/connection';

const LOCAL_SOCKET_DIRECTORY = process.platform === 'darwin' ? '/tmp' : '/var/run/postgresql';

export interface TemporaryDatabase {
  /** A value for `DATABASE_URL`. */
  url: string;
  drop(): Promise<void>;
}

/** Returns `DATABASE_URL`, or else the local server's Unix socket, where the OS user needs no password. */
function getTestServerUrl(): string {
  const user = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL || `postgresql://${user}@${encodeURIComponent(LOCAL_SOCKET_DIRECTORY)}/postgres`
  );
}

/** Creates an empty database on the server at `serverUrl`. The server and the commands migrate it. */
export async function createTemporaryDatabase(
  serverUrl: string = getTestServerUrl(),
): Promise<TemporaryDatabase> {
  const name = `makkah_guide_test_${randomBytes(8).toString('hex')}`;
  await withClient(serverUrl, (client) =>
    client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`),
  );
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await withClient(serverUrl, (client) => client.query(`DROP DATABASE ${name} WITH (FORCE)`));
    },
  };
}
