import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseEnv } from 'node:util';

const SERVER_DIRECTORY = path.resolve('server');
const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/mekiki';

export type ShopServer = Awaited<ReturnType<typeof startShopServer>>;

/** Returns the configured PostgreSQL address with a database name of its own. */
function createDatabaseUrl() {
  const fileSettings: Record<string, string> = existsSync('.env')
    ? (parseEnv(readFileSync('.env', 'utf8')) as any)
    : {};
  const databaseUrl = process.env.DATABASE_URL ?? fileSettings.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  return databaseUrl.replace(/[^/?]*(?=\?|$)/, `mekiki_test_${randomUUID().slice(0, 8)}`);
}

function createCommandRunner(worker: ChildProcess) {
  const lines = createInterface({ input: worker.stdout! })[Symbol.asyncIterator]();
  return async (...commandArguments: string[]): Promise<string> => {
    worker.stdin!.write(`${JSON.stringify(commandArguments)}\n`);
    const { value, done } = await lines.next();
    const result = done
      ? { error: `The command worker exited during ${commandArguments[0]}` }
      : JSON.parse(value);
    if (result.error) throw new Error(result.error);
    return result.output;
  };
}

/** Resolves with the address that uvicorn logs, and passes on whatever it logs above the INFO level. */
function waitForAddress(uvicorn: ChildProcess) {
  return new Promise<string>((resolve, reject) => {
    uvicorn.once('exit', (exitCode) => reject(new Error(`uvicorn exited with code ${exitCode}`)));
    createInterface({ input: uvicorn.stderr! }).on('line', (line) => {
      const address = /running on (http:\S+)/.exec(line)?.[1];
      if (address) resolve(address);
      else if (/^(ERROR|Traceback|Internal| {2}|\S+Error)/.test(line)) process.stderr.write(`${line}\n`);
    });
  });
}

export function extractSetupCode(output: string) {
  return /Setup code: (\d{6})/.exec(output)![1]!;
}

/** Starts the real server on loopback, with a new PostgreSQL database that `stop` drops. */
export async function startShopServer({
  settings = 'development',
}: { settings?: 'development' | 'production' } = {}) {
  const python = execFileSync('poetry', ['-C', SERVER_DIRECTORY, 'env', 'info', '--executable'], {
    encoding: 'utf8',
  }).trim();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'mekiki-server-'));
  const env = {
    ...(settings === 'production' && { SECRET_KEY: randomUUID(), REDIS_URL: 'redis://127.0.0.1:6379/0' }),
    ...process.env,
    DJANGO_SETTINGS_MODULE: `config.settings.${settings}`,
    DATABASE_URL: createDatabaseUrl(),
    DATA_DIRECTORY: dataDirectory,
  };
  const options = { cwd: SERVER_DIRECTORY, env };
  const worker = spawn(python, ['-m', 'tests.command_worker'], {
    ...options,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const runCommand = createCommandRunner(worker);
  const uvicornArguments = [
    'config.asgi:application',
    '--host',
    '127.0.0.1',
    '--port',
    '0',
    '--no-access-log',
    '--workers',
    settings === 'production' ? '3' : '1',
  ];
  const uvicorn = spawn(python, ['-m', 'uvicorn', ...uvicornArguments], {
    ...options,
    stdio: ['ignore', 'ignore', 'pipe'],
    detached: true,
  });
  // The process group includes the workers.
  const killUvicorn = () => uvicorn.exitCode === null && process.kill(-uvicorn.pid!, 'SIGKILL');
  process.once('exit', killUvicorn);
  const [address] = await Promise.all([waitForAddress(uvicorn), runCommand('migrate')]);

  return {
    address,
    runCommand,
    createSetupCode: async () =>
      extractSetupCode(await runCommand('create_setup_code', '--address', address)),
    async stop() {
      process.off('exit', killUvicorn);
      killUvicorn();
      worker.stdin!.end();
      await once(worker, 'exit');
      rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}
