/** Exports the production entry for both platforms, and fails if it holds development code. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'frontend/dist';
const ENTRY_SOURCE = '/frontend/index.ts';
const DEVELOPMENT_SOURCE = /^\/frontend\/(dev|test)\/|^\/frontend\/.*\.test\.tsx?$/;

function exportBundles(): void {
  const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
  // The Hermes compiler does not run on Arm Linux, and bytecode has the same sources.
  execSync(`expo export ${platformOptions} --source-maps --no-bytecode`, {
    cwd: 'frontend',
    stdio: 'inherit',
    env: { ...parseEnv(readFileSync('frontend/.env.example', 'utf8')), ...process.env },
  });
}

/** Returns the bundled files, as paths from the repository's root. */
function readSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

function checkBundle(platform: string): void {
  const sources = readSources(platform);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map lacks ${ENTRY_SOURCE}: its path format changed.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds:\n${developmentSources.join('\n')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
