import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { SPORT_IDS } from '@/constants/sports';

import { runCommand } from '../scripts/runCommand';
import { replayFile, STATISTIC_NAMES } from './replayFile';

const USAGE = `Usage: npm run --silent replay -- --sport <${SPORT_IDS.join('|')}> FILE.csv`;

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { sport: { type: 'string' } },
    allowPositionals: true,
  });
  const sport = SPORT_IDS.find((id) => id === values.sport?.toLowerCase());
  const [path] = positionals;
  if (!sport || !path || positionals.length > 1) throw new Error(USAGE);

  // npm runs scripts in the project's root; INIT_CWD is where the command was typed.
  const session = await replayFile(resolve(process.env.INIT_CWD ?? '.', path), sport);
  const entries = STATISTIC_NAMES.map((name) => {
    const value = session[name];
    return [name, value === null ? null : Number(value.toFixed(3))];
  });
  console.log(JSON.stringify({ sport, ...Object.fromEntries(entries) }, null, 2));
});
