// Draws recordings through the real editor, as pen or finger events, and saves screenshots.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run replay -- DIR [part of a name…] [--brush pencil] [--size 12]';

function stop(message) {
  console.error(`${message}\n${USAGE}`);
  process.exit(2);
}

function run(command, env = process.env) {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}

const { values, positionals } = parseArgs({
  options: { brush: { type: 'string' }, size: { type: 'string' } },
  allowPositionals: true,
});
const [given, ...parts] = positionals;
if (!given) stop('Name a folder of recordings.');
const folder = path.resolve(process.env.INIT_CWD ?? '.', given);
if (!existsSync(folder)) stop(`There is no folder ${folder}.`);

const files = readdirSync(folder)
  .filter((name) => name.endsWith('.json'))
  .filter((name) => parts.length === 0 || parts.some((part) => name.includes(part)))
  .map((name) => path.join(folder, name));
if (files.length === 0) stop(`No .json recording in ${folder} matches.`);

if (!existsSync('dist/index.html')) run('npm run -s build:web');
run('npx playwright test --config e2e/replay.config.ts', {
  ...process.env,
  REPLAY: JSON.stringify({ files, ...values }),
});
console.log('The screenshots are in replays/.');
