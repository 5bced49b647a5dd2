/** Exports the iOS and Android bundles, and fails if either holds a module from dev/ or test/. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/release';
const PLATFORMS = ['ios', 'android'];

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    )
    .map((source) => source.replace(process.cwd(), '').replace(/^\//, ''));
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Hermes' compiler is not published for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'expo',
  ['export', ...platformArguments, ...bytecodeArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  if (!sources.includes('App.tsx')) throw new Error(`The ${platform} source map does not list App.tsx`);
  const developmentSources = sources.filter((source) => /^(dev|test|bench)\//.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
