import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { build, type Plugin } from 'esbuild';
import subsetFont from 'subset-font';

import { type Theme, themes } from '@/constants/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');
const MAX_GZIPPED_BYTE_COUNT = 60_000;

const declareColors = ({ colors }: Theme) =>
  `:root{${Object.entries(colors)
    .map(([role, color]) => `--${role}:${color}`)
    .join(';')}}`;

// Latin-1 and the page's own symbols. The browser draws any other character in a system font.
const FONT_CHARACTERS = String.fromCharCode(...Array(256).keys()) + '–−’′…';

/** Resolves `font.ttf.woff2` to a WOFF2 subset of `font.ttf`. */
const fontSubsetPlugin: Plugin = {
  name: 'font-subset',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /\.ttf\.woff2$/ }, (request) => ({
      path: request.path,
      namespace: 'font',
    }));
    onLoad({ filter: /./, namespace: 'font' }, async (font) => {
      const source = readFileSync(require.resolve(font.path.replace(/\.woff2$/, '')));
      const options = { targetFormat: 'woff2', noHinting: true } as const;
      return { contents: await subsetFont(source, FONT_CHARACTERS, options), loader: 'file' };
    });
  },
};

async function buildPage(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: __dirname,
    entryPoints: ['src/index.html', 'src/main.ts', 'src/style.css'],
    outdir: OUTPUT_DIRECTORY,
    loader: { '.html': 'copy' },
    plugins: [fontSubsetPlugin],
    banner: {
      css: `${declareColors(themes.daylight)}@media (prefers-color-scheme:dark){${declareColors(themes.dark)}}`,
    },
    bundle: true,
    splitting: true,
    format: 'esm',
    target: ['chrome103', 'firefox100', 'safari16'],
    minify: true,
    metafile: true,
  });

  const gzippedByteCounts = { page: 0, map: 0 };
  for (const [filePath, { inputs }] of Object.entries(metafile.outputs)) {
    const part = Object.keys(inputs).some((input) => input.startsWith('src/map/')) ? 'map' : 'page';
    gzippedByteCounts[part] += gzipSync(readFileSync(path.join(__dirname, filePath))).length;
  }

  const { page, map } = gzippedByteCounts;
  process.stdout.write(`Follow page: ${page} bytes gzipped, and ${map} for the map\n`);
  if (page > MAX_GZIPPED_BYTE_COUNT) {
    throw new Error(`The follow page exceeds its limit of ${MAX_GZIPPED_BYTE_COUNT} bytes gzipped`);
  }
}

void buildPage();
