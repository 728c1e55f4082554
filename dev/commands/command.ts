import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { z } from 'zod';

/** npm runs a script in the project's root, wherever it was called from. */
export const callersPath = (typed: string): string =>
  path.resolve(process.env.INIT_CWD ?? '.', typed);

const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

export function readInput(file: string): Buffer {
  try {
    return readFileSync(callersPath(file));
  } catch (error) {
    throw new Error(`Cannot read ${file}. ${messageOf(error)}`);
  }
}

/** Throws the first issue's message, followed by `usage`, if `values` does not match `schema`. */
export function validateArguments<Arguments>(
  schema: z.ZodType<Arguments>,
  values: unknown,
  usage: string,
): Arguments {
  const result = schema.safeParse(values);
  if (!result.success) {
    throw new Error(`${result.error.issues[0]?.message}\n${usage}`);
  }
  return result.data;
}

/** Prints the result as JSON, or else the refusal on standard error, with status 1. */
export function runCommand(main: () => Promise<unknown>): void {
  main().then(
    result => console.log(JSON.stringify(result, null, 2)),
    error => {
      console.error(messageOf(error));
      process.exitCode = 1;
    },
  );
}
