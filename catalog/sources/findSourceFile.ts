import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** Returns the one file in `directory` whose name matches: publishers put the date in file names. */
export async function findSourceFile(directory: string, namePattern: RegExp): Promise<string> {
  const names = (await readdir(directory)).filter((name) => namePattern.test(name));
  const [name] = names;
  if (name === undefined || names.length > 1) {
    throw new Error(
      `${directory}: Expected one file matching ${namePattern}, found ${names.join(', ') || 'none'}`,
    );
  }
  return join(directory, name);
}
