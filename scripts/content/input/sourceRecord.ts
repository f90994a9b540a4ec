import type { z } from 'zod';
import type { ContentProblem, ProblemLocation } from '../contentProblem';

export type FieldPath = readonly PropertyKey[];

/** A value read from a file, with the means to find its fields there. */
export interface SourceRecord<Value> {
  value: Value;
  locateField(path: FieldPath): ProblemLocation;
}

export interface ReadResult<Value> {
  records: SourceRecord<Value>[];
  problems: ContentProblem[];
}

const TYPE_DESCRIPTIONS: Record<string, string> = {
  string: "text. Put a number, or text that contains a colon, in 'single quotes'",
  number: 'a number',
  int: 'a whole number',
  array: 'a list',
  object: 'a group of "field: value" lines',
};

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === null) return 'is missing or empty';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_DESCRIPTIONS[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `is "${String(issue.input)}", but must be one of: ${issue.values.join(', ')}`;
    case 'too_small':
      return `must ${issue.origin === 'array' ? 'list' : 'be'} at least ${issue.minimum}`;
    case 'too_big':
      return `must be at most ${issue.maximum}${issue.origin === 'string' ? ' characters long' : ''}`;
    default:
      return undefined;
  }
}

function convertIssue(issue: z.core.$ZodIssue, record: SourceRecord<unknown>): ContentProblem[] {
  if (issue.code !== 'unrecognized_keys') return [{ ...record.locateField(issue.path), cause: issue.message }];
  return issue.keys.map((key) => ({
    ...record.locateField([...issue.path, key]),
    cause: 'is not a known field. Check its spelling, or remove it',
  }));
}

/** Returns the records that satisfy `schema`, and the problems of `input` followed by those of the rest. */
export function validateRecords<Value>(input: ReadResult<unknown>, schema: z.ZodType<Value>): ReadResult<Value> {
  const output: ReadResult<Value> = { records: [], problems: [...input.problems] };
  for (const record of input.records) {
    const result = schema.safeParse(record.value, { error: describeIssue });
    if (result.success) output.records.push({ ...record, value: result.data });
    else output.problems.push(...result.error.issues.flatMap((issue) => convertIssue(issue, record)));
  }
  return output;
}

export function createFailure(problem: ContentProblem): ReadResult<never> {
  return { records: [], problems: [problem] };
}

export function getValues<Value>(records: SourceRecord<Value>[]): Value[] {
  return records.map((record) => record.value);
}
