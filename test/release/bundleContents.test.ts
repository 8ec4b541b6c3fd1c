import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { TEST_LOGIN } from '../../dev/server/testLogin';
import { BUILD_TARGETS, getOutputDirectory } from '../../scripts/directories';
import { exportDevApp } from '../../scripts/exportApp';

const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|bench|scripts)\//;
const RIBBON_LABEL = 'Sample conditions';
const DEVELOPMENT_MARKERS = [RIBBON_LABEL, TEST_LOGIN.email, 'NWS Sample Office'];

function readFiles(directory: string, namePattern: RegExp) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && namePattern.test(entry.name))
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'utf8'));
}

/** Returns the bundled files, relative to the repository root. */
function listSources(directory: string) {
  return readFiles(directory, /\.(js|hbc)\.map$/)
    .flatMap((text): string[] => JSON.parse(text).sources)
    .map((source) => source.replace(/^[./]+/, ''));
}

function findDevelopmentSources(directory: string) {
  return listSources(directory).filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}

function findDevelopmentMarkers(directory: string) {
  const bundles = readFiles(directory, /\.(js|hbc)$/);
  return DEVELOPMENT_MARKERS.filter((marker) => bundles.some((bundle) => bundle.includes(marker)));
}

describe.each(BUILD_TARGETS)('the %s bundle', (target) => {
  const directory = getOutputDirectory(target);

  test('holds the verdict rules', () => {
    expect(listSources(directory)).toContain('core/verdict/limits.ts');
  });

  test('holds no development or test file', () => {
    expect(findDevelopmentSources(directory)).toEqual([]);
  });

  test('holds no text from a fake', () => {
    expect(findDevelopmentMarkers(directory)).toEqual([]);
  });
});

describe('the development export, as a control', () => {
  let directory: string;
  beforeAll(() => {
    directory = exportDevApp({ isMinified: false });
  });

  test('is detected by its files', () => {
    expect(findDevelopmentSources(directory)).toContain('dev/index.ts');
  });

  test('is detected by its text', () => {
    expect(findDevelopmentMarkers(directory)).toContain(RIBBON_LABEL);
  });
});
