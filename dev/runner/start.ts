/** `npm run dev`: prepares the database, then runs the server's processes, the preview and Metro. */
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';

import getPort from 'get-port';

import accounts from '../accounts.json';
import {
  buildApiArguments,
  buildMailArguments,
  buildServerEnvironment,
  buildWorkerArguments,
  copyVendorFiles,
  EXPO_ENVIRONMENT,
  PYTHON,
  ROOT_DIRECTORY,
  runSeedCommand,
} from './stack';

const MINIMUM_NODE_VERSION = 22;
const PORTS = { api: 8000, preview: 8081, metro: 8082 };
/** Celery can hang in its shutdown. After this, the remaining processes get SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 5000;
const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state');

function exitWithAdvice(advice: string): never {
  console.error(advice);
  process.exit(1);
}

async function checkPrerequisites(): Promise<void> {
  if (parseInt(process.versions.node, 10) < MINIMUM_NODE_VERSION) {
    exitWithAdvice(
      `Node ${process.versions.node} is too old. Install Node 24, then run \`npm ci\`.`,
    );
  }
  // Poetry installs the project itself last, so this also detects an interrupted installation.
  if (spawnSync(PYTHON, ['-c', 'import rivetlog']).status !== 0) {
    exitWithAdvice("The server's packages are missing. Run `poetry -C server install`.");
  }
  for (const port of Object.values(PORTS)) {
    if ((await getPort({ port })) !== port) {
      exitWithAdvice(`Port ${port} is in use. Stop the program that holds it, then try again.`);
    }
  }
}

/** The key is kept between runs, so that devices stay signed in. */
function loadSecretKey(): string {
  const keyPath = path.join(STATE_DIRECTORY, 'secret-key');
  mkdirSync(STATE_DIRECTORY, { recursive: true });
  if (!existsSync(keyPath))
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(keyPath, 'utf8');
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

function printSummary(phoneApiUrl: string): void {
  const logins = accounts.flatMap(({ organisationCode, users }) =>
    users.map(
      ({ email, password, role, isAdmin }) =>
        `  ${organisationCode}  ${email}  ${password}  (${isAdmin ? 'administrator' : role})`,
    ),
  );
  console.log(
    [
      `\nPreview  http://localhost:${PORTS.preview}`,
      `API      http://localhost:${PORTS.api} (phones use ${phoneApiUrl})`,
      `Metro    http://localhost:${PORTS.metro} (for a phone's development build)`,
      'Mail     is printed here with its link, and is never delivered',
      '\nOrganisation code, email and password:',
      ...logins,
      '',
    ].join('\n'),
  );
}

/** Without `exec`, the shell would exit first and leave Python out of reach of later signals. */
function buildPythonCommand(args: string[]): string {
  const quotedArguments = [PYTHON, ...args].map((argument) => JSON.stringify(argument));
  return `exec ${quotedArguments.join(' ')}`;
}

/** Goes to the terminal until Ctrl-C, which gunicorn and Celery answer with harmless tracebacks. */
function createLogStream(): PassThrough {
  const stream = new PassThrough();
  stream.pipe(process.stdout);
  process.once('SIGINT', () => {
    stream.unpipe().resume();
    console.log('\nStopping…');
  });
  return stream;
}

async function startDevelopment(): Promise<void> {
  await checkPrerequisites();
  const mailPort = await getPort();
  const serverEnvironment = buildServerEnvironment({
    publicUrl: `http://localhost:${PORTS.api}`,
    mailPort,
    databaseUrl: process.env.DATABASE_URL ?? 'postgresql:///rivetlog_dev',
    secretKey: loadSecretKey(),
    stateDirectory: STATE_DIRECTORY,
    previewOrigins: ['localhost', '127.0.0.1'].map((host) => `http://${host}:${PORTS.preview}`),
  });
  runSeedCommand(serverEnvironment, 'prepare');
  runSeedCommand(serverEnvironment, 'demo');
  copyVendorFiles();

  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${PORTS.api}`;
  printSummary(phoneApiUrl);
  const apiArguments = [...buildApiArguments(`0.0.0.0:${PORTS.api}`), '--reload'];
  const commands = [
    { name: 'api', command: buildPythonCommand(apiArguments), env: serverEnvironment },
    {
      name: 'worker',
      command: buildPythonCommand(buildWorkerArguments(STATE_DIRECTORY)),
      env: serverEnvironment,
    },
    { name: 'mail', command: buildPythonCommand(buildMailArguments(mailPort, STATE_DIRECTORY)) },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PORTS.preview}`,
      env: { ...EXPO_ENVIRONMENT, BROWSER: 'none' },
    },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${PORTS.metro}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: phoneApiUrl },
    },
  ];
  // A static import would be compiled to CommonJS, which breaks this ES module.
  const { concurrently } = await import('concurrently');
  await concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    killTimeout: SHUTDOWN_TIMEOUT_MS,
    outputStream: createLogStream(),
  }).result;
}

startDevelopment().catch((error: object) => {
  // A command that failed has printed its own reason. concurrently rejects with their exits.
  const isCommandFailure = Array.isArray(error) || 'status' in error;
  if (!isCommandFailure) console.error(error);
  process.exitCode = 1;
});
