import type { z } from 'zod';
import { Problem } from './problem.ts';

/** The `limitCode` of a refinement names a stated limit, which is refused with its own code. */
function getProblemCode(issues: z.core.$ZodIssue[]): string {
  const limitCodes = issues.flatMap((issue) =>
    issue.code === 'custom' && issue.params?.limitCode ? String(issue.params.limitCode) : [],
  );
  return limitCodes[0] ?? 'validation_failed';
}

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Returns the parsed `input`, or throws a 422 problem that lists the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const errors = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ field: issue.path.join('.'), message: issue.message }));
  const detail = errors.map(({ field, message }) => `${field || 'body'}: ${message}`).join('; ');
  throw new Problem(422, getProblemCode(result.error.issues), detail, { errors });
}
