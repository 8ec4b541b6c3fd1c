import { readFile } from 'node:fs/promises';

import * as z from 'zod';

/** A file in the wrong format yields one validation issue per row. */
const MAX_REPORTED_ISSUES = 5;

export function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
      .join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

/** Reads `path` and applies `parse`. Any failure is rethrown with the path and the cause. */
export async function parseFile<Result>(
  path: string,
  parse: (content: Buffer) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await parse(await readFile(path));
  } catch (error) {
    throw new Error(`${path}: ${describeError(error)}`, { cause: error });
  }
}

/** Like `parseFile` for UTF-8 text. Removes a byte order mark, and rejects any other encoding. */
export function parseTextFile<Result>(
  path: string,
  parse: (text: string) => Result,
): Promise<Result> {
  return parseFile(path, (content) =>
    parse(new TextDecoder('utf-8', { fatal: true }).decode(content)),
  );
}
