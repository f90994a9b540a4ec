import { isNode, LineCounter, parseDocument, visit, type Document, type ErrorCode } from 'yaml';
import type { ProblemLocation } from '../contentProblem';
import { createFailure, type FieldPath, type ReadResult } from './sourceRecord';

const QUOTING_ADVICE = `Check the indentation, and put text that contains ": " or starts with punctuation in 'single quotes'`;
const SYNTAX_CAUSES: Partial<Record<ErrorCode, string>> = {
  DUPLICATE_KEY: 'this field is written twice. Remove one',
  TAB_AS_INDENT: 'is indented with a tab. Use spaces',
};

/** Formats `['sources', 0, 'grade']` as `sources > item 1 > grade`. */
function formatFieldPath(path: FieldPath): string {
  return path.map((key) => (typeof key === 'number' ? `item ${key + 1}` : String(key))).join(' > ');
}

/** Returns the offset of the value at `path` or, when it is absent, of the nearest value that contains it. */
function findValueOffset(document: Document, path: FieldPath): number | undefined {
  if (path.length === 0) return undefined;
  const node = document.getIn(path, true);
  return isNode(node) ? node.range?.[0] : findValueOffset(document, path.slice(0, -1));
}

/** YAML reads unquoted text that starts with `*` as an alias, which `toJS` would throw on. */
function findAliasOffset(document: Document): number | undefined {
  let offset: number | undefined;
  visit(document, {
    Alias(_key, node) {
      offset ??= node.range?.[0];
    },
  });
  return offset;
}

/** Parses a YAML or JSON document as one record. */
export function parseYamlDocument(text: string, file: string): ReadResult<unknown> {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter });
  const locateOffset = (offset: number | undefined): ProblemLocation => ({
    file,
    position: offset === undefined ? undefined : `line ${lineCounter.linePos(offset).line}`,
  });

  // Errors after the first are usually its consequences.
  const [error] = [...document.errors, ...document.warnings];
  const errorOffset = error?.pos[0] ?? findAliasOffset(document);
  if (errorOffset !== undefined) {
    const cause = (error && SYNTAX_CAUSES[error.code]) ?? `cannot be read. ${QUOTING_ADVICE}`;
    return createFailure({ ...locateOffset(errorOffset), cause });
  }

  const locateField = (path: FieldPath): ProblemLocation => ({
    ...locateOffset(findValueOffset(document, path)),
    field: formatFieldPath(path),
  });
  return { records: [{ value: document.toJS(), locateField }], problems: [] };
}
