import type { Database } from '../database/connection';
import type { Terminal } from './terminal';

export interface CommandContext {
  database: Database;
  terminal: Terminal;
  now: Date;
}

export interface Command {
  usage: string;
  run(args: string[], context: CommandContext): Promise<void>;
}

export function parsePositiveInteger(text: string, parameterName: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) {
    throw new Error(`${parameterName} must be a whole number from 1 to 999999999, but is "${text}".`);
  }
  return Number(text);
}

/** Formats as `2027-01-10 13:05`, in UTC. */
export function formatTimestamp(date: Date): string {
  return date.toISOString().slice(0, 16).replace('T', ' ');
}
