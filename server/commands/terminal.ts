import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

/** Control characters other than tab and line feed, and the bidirectional overrides that reorder a line. */
const CONTROL_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

export interface Terminal {
  print(text: string): void;
  /** Throws unless the editor answers yes. `flag` is the option that gives this answer in advance. */
  requireConfirmation(question: string, flag: string): Promise<void>;
}

/** Replaces each character that a terminal would act on with its visible `\uXXXX` form. */
export function escapeControlCharacters(text: string): string {
  return text
    .replaceAll('\r\n', '\n')
    .replace(
      CONTROL_CHARACTER_PATTERN,
      (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}

export function createTerminal(input: Readable & { isTTY?: boolean }, output: Writable): Terminal {
  async function readAnswer(prompt: string): Promise<string> {
    const reader = createInterface({ input, output });
    const answer = await new Promise<string>((resolve) => {
      reader.once('close', () => resolve(''));
      reader.question(prompt, resolve);
    });
    reader.close();
    return answer.trim().toLowerCase();
  }

  return {
    print: (text) => output.write(`${escapeControlCharacters(text)}\n`),
    async requireConfirmation(question, flag) {
      if (!input.isTTY) {
        throw new Error(`Nothing was published. Run this in a terminal to confirm, or add ${flag}.`);
      }
      const answer = await readAnswer(`${question} Type yes or no: `);
      if (answer !== 'yes' && answer !== 'y') throw new Error('Cancelled. Nothing was published.');
    },
  };
}
