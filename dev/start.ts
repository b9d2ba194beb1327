/** `npm run dev`: prepares the database, then runs the server, worker, Metro and preview. */
import {spawnSync} from 'node:child_process';
import concurrently from 'concurrently';
import {
  PREPARE_DATABASE_COMMAND,
  SERVER_COMMAND,
  WORKER_COMMAND,
} from './commands';

process.env.SERVER_PORT ??= '8000';
const {SERVER_PORT, PREVIEW_PORT = '5173', METRO_PORT = '8081'} = process.env;

function requireCommand(command: string, failureMessage: string) {
  if (spawnSync(command, {shell: true}).status !== 0) {
    console.error(failureMessage);
    process.exit(1);
  }
}

requireCommand('poetry --version', 'Poetry is missing: install Poetry 2.');
requireCommand(
  'poetry -C server run python -c "import apiflask"',
  'The server’s packages are missing: run `poetry -C server install`.',
);
if (
  spawnSync(PREPARE_DATABASE_COMMAND, {shell: true, stdio: 'inherit'})
    .status !== 0
) {
  process.exit(1);
}

console.log(`
  App preview    http://127.0.0.1:${PREVIEW_PORT}
  Booking page   http://127.0.0.1:${SERVER_PORT}/book/maya-ellis
  Mail inbox     http://127.0.0.1:${SERVER_PORT}/dev/mail
  Sign in        maya@example.com / handspan-dev
                 (also empty@example.com and inactive@example.com)
`);

concurrently(
  [
    {name: 'server', command: `${SERVER_COMMAND} --reload`},
    {name: 'worker', command: WORKER_COMMAND},
    {
      name: 'metro',
      command: `react-native start --no-interactive --host 127.0.0.1 --port ${METRO_PORT}`,
    },
    {name: 'preview', command: 'vite --config dev/vite.config.mts'},
  ],
  {prefix: 'name', killOthersOn: ['failure']},
).result.catch(() => process.exit(1));
