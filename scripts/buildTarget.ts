import { buildServer } from './buildServer';
import { ROOT_DIRECTORY, type BuildTarget } from './directories';
import { exportApp } from './exportApp';

export async function buildTarget(target: BuildTarget, outputDirectory: string): Promise<void> {
  if (target === 'server') await buildServer(outputDirectory);
  else exportApp({ projectDirectory: ROOT_DIRECTORY, outputDirectory, platform: target });
}
