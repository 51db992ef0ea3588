// Exports the iOS and Android bundles, prints their sizes, and fails on anything that must not ship.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { fontFamilies } from '@/constants/theme';

import easConfig from '../../eas.json';
import { EXPO_ENV, runBuildTool } from './builds';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(DATA_DIRECTORY, 'bundles');
const PLATFORMS = ['ios', 'android'] as const;
const ALLOWED_FONTS = [...Object.values(fontFamilies), 'Ionicons', 'MaterialCommunityIcons'];
const DEV_ONLY_SOURCE_PATTERN = /^(dev|e2e)\/|^(app|src)\/.*\.test\.tsx?$/;
// The Hermes compiler's only Linux build is for x64.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const BUNDLE_FORMAT = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
}

/** By the hash that names the exported file. */
type AssetMap = Record<string, { name: string }>;

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function formatFileSize(fileName: string): string {
  return `${(statSync(path.join(OUTPUT_DIRECTORY, fileName)).size / 1e6).toFixed(2)} MB`;
}

function exportBundles(): void {
  const platformArgs = PLATFORMS.map((platform) => `--platform=${platform}`);
  runBuildTool(
    'npx',
    [
      'expo',
      'export',
      ...platformArgs,
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
      '--source-maps',
      '--dump-assetmap',
      `--output-dir=${OUTPUT_DIRECTORY}`,
    ],
    { ...EXPO_ENV, ...easConfig.build.base.env },
  );
}

/** Prints the platform's sizes and returns its problems. */
function checkBundle(platform: Platform): string[] {
  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const assetMap = readJson<AssetMap>('assetmap.json');
  const sources = readJson<{ sources: string[] }>(`${bundle}.map`).sources.map((source) =>
    source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''),
  );
  const fonts = assets
    .filter(({ ext }) => ext === 'ttf' || ext === 'otf')
    .map((asset) => ({ ...asset, name: assetMap[path.basename(asset.path)]?.name ?? asset.path }));

  console.log(
    `${platform}: ${formatFileSize(bundle)} of ${BUNDLE_FORMAT} from ${sources.length} modules`,
  );
  for (const font of fonts) console.log(`  ${font.name}: ${formatFileSize(font.path)}`);

  return [
    // Proves that the paths have the form that the pattern expects.
    ...(sources.includes('src/application.tsx')
      ? []
      : ['the source map lacks src/application.tsx']),
    ...sources
      .filter((source) => DEV_ONLY_SOURCE_PATTERN.test(source))
      .map((source) => `it contains ${source}`),
    ...fonts
      .filter(({ name }) => !ALLOWED_FONTS.includes(name))
      .map(({ name }) => `it ships the unused font ${name}`),
  ].map((problem) => `The ${platform} bundle is invalid: ${problem}`);
}

exportBundles();
const problems = PLATFORMS.flatMap(checkBundle);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
