import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runProcess } from './processes';

const PLATFORMS = ['ios', 'android'];

/** Exports the production entry to dist/ and returns the path of each platform's Hermes bundle. */
export async function exportBundles(): Promise<{ platform: string; bundlePath: string }[]> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runProcess('expo', ['export', ...platformArgs, '--source-maps'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  return PLATFORMS.map((platform) => {
    const directory = path.join('dist/_expo/static/js', platform);
    const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
    if (!fileName) throw new Error(`${directory} contains no Hermes bundle`);
    return { platform, bundlePath: path.join(directory, fileName) };
  });
}
