// Exports the iOS and Android bundles, and fails if either holds a file that is not release code.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/?(dev|test|benchmarks)\/|^\/?src\/.*\.test\./;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('npx', ['expo', 'export', ...platformOptions, '--source-maps'], { stdio: 'inherit' });

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`);
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx relative to the root.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/, test/ or benchmarks/`);
}
