import { execFileSync } from 'node:child_process';

import { PREVIEW_BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { ensureCargoIsInstalled } from './prerequisites';

/** Expo's tools then need no account and no network. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function runBuildTool(
  command: string,
  args: string[],
  env: Record<string, string> = {},
): void {
  execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...env },
  });
}

/** Returns the path of the server's binary: `SERVER_BINARY`, or else a fresh debug build. */
export function buildServer(): string {
  if (process.env.SERVER_BINARY) return process.env.SERVER_BINARY;
  ensureCargoIsInstalled();
  const manifestArgs = ['--manifest-path', 'server/Cargo.toml'];
  // With --examples the dependencies get the features of a test build, so both share their output.
  runBuildTool('cargo', ['build', '--bins', '--examples', ...manifestArgs]);
  const metadata = execFileSync(
    'cargo',
    ['metadata', '--no-deps', '--format-version=1', ...manifestArgs],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  );
  return `${JSON.parse(metadata).target_directory}/debug/gustline-server`;
}

/**
 * A development bundle: it builds faster, and React reports faults that would crash a phone.
 * Benchmarks set `PREVIEW_MODE=production`.
 */
export function buildPreview(): void {
  console.log('Building the preview');
  runBuildTool(
    'npx',
    [
      '--workspace=dev',
      'expo',
      'export',
      '--platform=web',
      ...(process.env.PREVIEW_MODE === 'production' ? [] : ['--dev', '--no-minify']),
      `--output-dir=${PREVIEW_BUILD_DIRECTORY}`,
    ],
    EXPO_ENV,
  );
}

export function buildFollowPage(): void {
  runBuildTool('npm', ['run', '--silent', 'build:web']);
}
