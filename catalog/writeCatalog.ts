import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import type { Catalog } from '../core/schemas/catalog';

/** Replaces the file at `path` atomically, so a failed build leaves the previous catalog intact. */
export async function writeCatalog(path: string, catalog: Catalog): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFileAtomic(path, `${JSON.stringify(catalog)}\n`);
}
