import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

const USAGE =
  'Usage: npm run capture:screenshots -- OUTPUT_DIRECTORY [--only PREFIX]... [--small] [--large-text]';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', multiple: true, default: [''] },
    small: { type: 'boolean' },
    'large-text': { type: 'boolean' },
  },
});

const [outputDirectory] = positionals;
if (!outputDirectory || positionals.length > 1) {
  console.error(USAGE);
  process.exit(2);
}

const { status } = spawnSync(
  'npx',
  ['playwright', 'test', '--project=screenshots', `--grep=scene (${values.only.join('|')})`],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      // npm runs scripts in the project root; INIT_CWD is where the user typed the command.
      SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory),
      SCREENSHOT_SMALL: values.small ? '1' : '',
      SCREENSHOT_LARGE_TEXT: values['large-text'] ? '1' : '',
    },
  },
);
process.exit(status ?? 1);
