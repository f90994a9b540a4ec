export interface ProblemLocation {
  /** Relative to the content directory, or the path of an imported file. */
  file: string;
  /** For example `row 12` or `line 4`. */
  position?: string;
  field?: string;
}

export interface ContentProblem extends ProblemLocation {
  cause: string;
}

/** Replaces control characters, so that text from a file cannot act as a terminal escape sequence. */
export function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

export function formatLocation({ file, position, field }: ProblemLocation): string {
  return [file, position, field].filter(Boolean).join(', ');
}

export function formatProblem(problem: ContentProblem): string {
  return removeControlCharacters(`${formatLocation(problem)}: ${problem.cause}`);
}
