import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it, vi } from 'vitest';

import { writeNationalCatalog } from '../../../catalog/national/writeNationalCatalog';
import { createTemporaryDirectory } from '../temporaryDirectory';

describe('the national build command', () => {
  it('refuses to replace the bundled catalog', async () => {
    const options = [
      '--sources',
      await createTemporaryDirectory(),
      '--out',
      'assets/catalog/catalog.json',
    ];

    await expect(promisify(execFile)('npm', ['run', 'catalog', '--', ...options])).rejects.toThrow(
      '--sources requires --out FILE',
    );
  });

  it('leaves the previous catalog intact when a source is unreadable', async () => {
    const previousText = await readFile('assets/catalog/catalog.json', 'utf8');
    const sourcesDirectory = await createTemporaryDirectory({ 'activestations.xml': 'Not found' });
    const outputDirectory = await createTemporaryDirectory({ 'catalog.json': previousText });
    const outputPath = join(outputDirectory, 'catalog.json');

    await expect(writeNationalCatalog(sourcesDirectory, outputPath, vi.fn())).rejects.toThrow(
      'activestations.xml: stations',
    );

    expect(await readdir(outputDirectory)).toEqual(['catalog.json']);
    expect(await readFile(outputPath, 'utf8')).toBe(previousText);
  });

  it('refuses to replace a file that is not a catalog', async () => {
    const directory = await createTemporaryDirectory({ 'notes.json': '{"notes":[]}' });

    await expect(
      writeNationalCatalog(directory, join(directory, 'notes.json'), vi.fn()),
    ).rejects.toThrow('--out is not a catalog');
  });
});
