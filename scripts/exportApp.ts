import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from './directories';
import { EXPO_ENVIRONMENT } from './expoEnvironment';

interface ExportOptions {
  /** The repository root for the production entry, or `dev/` for the development entry. */
  projectDirectory: string;
  /** Must be inside `projectDirectory`. */
  outputDirectory: string;
  platform: 'ios' | 'android' | 'web';
  /** Default: true. Tests skip minification to shorten the export. */
  isMinified?: boolean;
}

export function exportApp({
  projectDirectory,
  outputDirectory,
  platform,
  isMinified = true,
}: ExportOptions): void {
  const flags = ['--platform', platform, '--output-dir', outputDirectory, '--source-maps'];
  if (!isMinified) flags.push('--no-minify');
  execFileSync('npx', ['expo', 'export', ...flags], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Exports the development entry for the web, and returns the output directory. */
export function exportDevApp({ isMinified = true } = {}): string {
  const projectDirectory = path.join(ROOT_DIRECTORY, 'dev');
  const outputDirectory = path.join(projectDirectory, 'dist');
  exportApp({ projectDirectory, outputDirectory, platform: 'web', isMinified });
  return outputDirectory;
}
