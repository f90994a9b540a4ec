import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Client } from 'pg';

export async function migrateDatabase(client: Client): Promise<void> {
  await runner({
    dbClient: client,
    dir: path.join(__dirname, 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    // Instances that start together take turns.
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
