import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return chromiumPath;
}
