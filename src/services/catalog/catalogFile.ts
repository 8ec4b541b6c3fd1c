import { File, Paths } from 'expo-file-system';

/** Not in the cache directory, which the system may empty while the boater has no signal. */
function getCatalogFile(): File {
  return new File(Paths.document, 'catalog-v1.txt');
}

export async function readCatalogFile(): Promise<string | undefined> {
  const file = getCatalogFile();
  return file.exists ? file.text() : undefined;
}

export function writeCatalogFile(content: string): Promise<void> {
  const file = getCatalogFile();
  file.create({ overwrite: true });
  file.write(content);
  return Promise.resolve();
}
