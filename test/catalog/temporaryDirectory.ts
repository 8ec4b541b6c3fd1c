import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Creates a directory holding `files` (content by relative path), removed when the test ends. */
export async function createTemporaryDirectory(files: Record<string, string | Uint8Array> = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'ramp-call-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(files)) {
    const path = join(directory, relativePath);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content);
  }
  return directory;
}
