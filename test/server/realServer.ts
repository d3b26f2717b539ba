/** Runs the server's production entry on loopback, for the suites and benchmarks that need it. */
import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { createMailbox, type Mailbox } from './mailbox';
import { retryUntilSuccess } from './retryUntilSuccess';

/** npm runs its scripts in the repository's root. */
const SERVER_DIRECTORY = path.resolve('server');

interface ApiProcess {
  url: string;
  /** Sends SIGKILL. */
  killProcess: () => Promise<void>;
  /** Starts the killed process again on the same port. */
  startProcess: () => Promise<void>;
}

export interface RealServer {
  url: string;
  api: ApiProcess;
  mailbox: Mailbox;
  fileDirectory: string;
  /** Starts a further API process on the same database and Redis. */
  addApiProcess: () => Promise<ApiProcess>;
  /** Runs Python in server/ with this server's settings, and returns its output. */
  runPython: (...args: string[]) => string;
  stopServer: () => Promise<void>;
}

function findPythonExecutable(): string {
  const options = { cwd: SERVER_DIRECTORY, encoding: 'utf8' } as const;
  return execFileSync('poetry', ['env', 'info', '--executable', '--no-ansi'], options).trim();
}

function createDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = `/${name}`;
  return url.href;
}

async function killChild(child: ChildProcess): Promise<void> {
  if (child.kill('SIGKILL')) await once(child, 'exit');
}

/** Starts an API, a worker and an SMTP server, with a new database and Redis namespace. */
export async function startRealServer(settings: Record<string, string> = {}): Promise<RealServer> {
  const name = `standlight_test_${randomUUID().replaceAll('-', '')}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'standlight-'));
  const mailDirectory = path.join(dataDirectory, 'mail');
  const [apiPort, smtpPort] = [await getPort(), await getPort()];
  const python = findPythonExecutable();
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: createDatabaseUrl(name),
      REDIS_URL: process.env.REDIS_URL ?? 'redis://localhost:6379',
      REDIS_NAMESPACE: name,
      SECRET_KEY: randomUUID(),
      PUBLIC_URL: `http://127.0.0.1:${apiPort}`,
      FILE_DIRECTORY: path.join(dataDirectory, 'files'),
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(smtpPort),
      SMTP_SECURITY: 'none',
      SMTP_SENDER: 'mail@standlight.test',
      ...settings,
    },
  };
  const children: ChildProcess[] = [];

  function runPython(...args: string[]): string {
    return execFileSync(python, args, { ...options, encoding: 'utf8' });
  }

  function spawnModule(...args: string[]): ChildProcess {
    const child = spawn(python, ['-m', ...args], { ...options, stdio: ['ignore', 'ignore', 'inherit'] });
    children.push(child);
    return child;
  }

  async function startApiProcess(port: number): Promise<ApiProcess> {
    const url = `http://127.0.0.1:${port}`;
    let child: ChildProcess;
    const startProcess = async (): Promise<void> => {
      child = spawnModule('uvicorn', 'standlight.asgi:app', `--port=${port}`, '--ws-per-message-deflate=false', '--log-level=warning');
      await retryUntilSuccess(() => fetch(`${url}/health`));
    };
    await startProcess();
    return { url, startProcess, killProcess: () => killChild(child) };
  }

  process.once('exit', () => children.forEach((child) => child.kill('SIGKILL')));
  runPython('-m', 'dev.database', 'create');
  spawnModule('aiosmtpd', '-n', '-l', `127.0.0.1:${smtpPort}`, '-c', 'aiosmtpd.handlers.Mailbox', mailDirectory);
  spawnModule('standlight.worker');
  const api = await startApiProcess(apiPort);

  return {
    url: api.url,
    api,
    mailbox: createMailbox(mailDirectory),
    fileDirectory: options.env.FILE_DIRECTORY,
    addApiProcess: async () => startApiProcess(await getPort()),
    runPython,
    stopServer: async () => {
      await Promise.all(children.map(killChild));
      runPython('-m', 'dev.database', 'drop');
      await rm(dataDirectory, { recursive: true });
    },
  };
}
