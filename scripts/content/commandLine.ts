import { formatProblem, removeControlCharacters, type ContentProblem } from './contentProblem';

export const CONTENT_DIRECTORY_OPTION = { content: { type: 'string', default: 'content' } } as const;

/** Prints `problems` and sets a failing exit code. */
export function reportProblems(problems: ContentProblem[], outcome: string): void {
  for (const problem of problems) console.error(formatProblem(problem));
  console.error(`\n${problems.length} ${problems.length === 1 ? 'problem' : 'problems'} found. ${outcome}`);
  process.exitCode = 1;
}

export function reportUsageError(message: string, usage: string): void {
  console.error(`${removeControlCharacters(message)}\nUsage: ${usage}`);
  process.exitCode = 1;
}

/** Runs `command`, and reports a bad option or a file system error without a stack trace. */
export function runCommand(usage: string, command: () => void): void {
  try {
    command();
  } catch (error) {
    if (!(error instanceof Error && 'code' in error)) throw error;
    reportUsageError(error.message, usage);
  }
}
