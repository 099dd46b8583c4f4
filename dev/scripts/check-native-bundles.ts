// Fails if a bundle that `expo export --source-maps` wrote to dist/ contains a module from dev/.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };
type SourceMap = { sources: string[] };

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: Platform): void {
  const { bundle } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson<SourceMap>(`${bundle}.map`);
  // With another path format, the prefix check below would match nothing and always pass.
  if (!sources.includes('/index.ts')) {
    throw new Error(`The ${platform} source map does not list the entry module as /index.ts.`);
  }
  const developmentModules = sources.filter((source) => source.startsWith('/dev/'));
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains modules from dev/: ${developmentModules.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

PLATFORMS.forEach(checkBundle);
