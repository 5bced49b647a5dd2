/** Starts Expo, and the shop server when PostgreSQL answers. Arguments are passed to `expo start`. */
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile();

const SERVER_PORT = process.env.SERVER_PORT ?? '8000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
const POETRY_RUN = ['-C', 'server', 'run'];
const env = { ...process.env, DJANGO_SETTINGS_MODULE: 'config.settings.development' };

/** Returns null when the database exists, or else the cause. */
function prepareDatabase(): string | null {
  const result = spawnSync('poetry', [...POETRY_RUN, 'python', '-m', 'scripts.create_database'], {
    env,
    encoding: 'utf8',
  });
  if (result.error) return result.error.message;
  return result.status === 0 ? null : (result.stderr.trim().split('\n').at(-1) ?? '');
}

function runManagementCommand(...commandArguments: string[]): void {
  execFileSync('poetry', [...POETRY_RUN, 'python', 'manage.py', ...commandArguments], {
    env,
    stdio: 'inherit',
  });
}

function startServer(): void {
  runManagementCommand('migrate', '--verbosity', '0');
  // Every interface, so that a phone on the same network reaches it.
  const uvicornArguments = [
    'config.asgi:application',
    '--host',
    '0.0.0.0',
    '--port',
    SERVER_PORT,
    '--reload',
    '--no-access-log',
  ];
  const server = spawn('poetry', [...POETRY_RUN, 'uvicorn', ...uvicornArguments], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => server.kill());
  console.log(`Shop server: http://localhost:${SERVER_PORT}`);
  runManagementCommand('create_setup_code', '--if-unpaired');
}

const databaseProblem = prepareDatabase();
if (databaseProblem === null) startServer();
else
  console.log(
    `The shop server is not started: it needs its packages and PostgreSQL at DATABASE_URL (${databaseProblem})`,
  );

console.log(
  `Preview: http://localhost:${PREVIEW_PORT}  Demo shop: http://localhost:${PREVIEW_PORT}/?scenario=demo`,
);
// Expo gets the terminal, for its QR code and key commands.
const expo = spawn('expo', ['start', 'dev', '--port', PREVIEW_PORT, ...process.argv.slice(2)], {
  stdio: 'inherit',
});
expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGINT', () => expo.kill());
process.on('SIGTERM', () => expo.kill());
