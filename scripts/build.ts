import * as z from 'zod';

import { buildTarget } from './buildTarget';
import { BUILD_TARGETS, getOutputDirectory } from './directories';
import { runScript } from './runScript';

const targetsSchema = z.array(z.enum(BUILD_TARGETS));
const apiUrlSchema = z.url({ protocol: /^https?$/ });

runScript(async () => {
  const requestedTargets = targetsSchema.safeParse(process.argv.slice(2)).data;
  if (!requestedTargets) throw new Error(`Usage: npm run build [${BUILD_TARGETS.join('|')}]...`);

  const targets = requestedTargets.length > 0 ? requestedTargets : BUILD_TARGETS;
  const hasAppTarget = targets.some((target) => target !== 'server');
  if (hasAppTarget && !apiUrlSchema.safeParse(process.env.EXPO_PUBLIC_API_URL).success) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to the server's address, such as http://localhost:3000",
    );
  }

  for (const target of targets) {
    const outputDirectory = getOutputDirectory(target);
    console.log(`Building ${outputDirectory}`);
    await buildTarget(target, outputDirectory);
  }
});
