import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

export const BUILD_TARGETS = ['server', 'ios', 'android', 'web'] as const;
export type BuildTarget = (typeof BUILD_TARGETS)[number];

export function getOutputDirectory(target: BuildTarget): string {
  return path.join(ROOT_DIRECTORY, 'dist', target);
}
