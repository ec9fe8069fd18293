/** What `npm run dev` and the end-to-end tests share: paths, environment and commands. */
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

// npm runs every script from the root. A bundled program has no meaningful `__dirname`.
export const ROOT_DIRECTORY = process.cwd();
export const PYTHON = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const VENDOR_DIRECTORIES = {
  sqlite: '@sqlite.org/sqlite-wasm/dist',
  canvaskit: 'canvaskit-wasm/bin/full',
  pdfjs: 'pdfjs-dist/build',
};

/** Copies the WebAssembly builds that the preview loads as static files. */
export function copyVendorFiles(): void {
  for (const [name, source] of Object.entries(VENDOR_DIRECTORIES)) {
    const destination = path.join(ROOT_DIRECTORY, 'dev/public/vendor', name);
    cpSync(path.join(ROOT_DIRECTORY, 'node_modules', source), destination, { recursive: true });
  }
}

export interface ServerOptions {
  databaseUrl: string;
  secretKey: string;
  /** Holds the uploaded files and whatever else the server writes. */
  stateDirectory: string;
  previewOrigins: string[];
  /** The API's address, as the links in mail give it. */
  publicUrl: string;
  /** The port of the mail stand-in. */
  mailPort: number;
}

export function buildServerEnvironment(options: ServerOptions): Record<string, string> {
  const callbackUris = options.previewOrigins.map((origin) => `${origin}/auth-callback.html`);
  return {
    DATABASE_URL: options.databaseUrl,
    SECRET_KEY: options.secretKey,
    MEDIA_DIRECTORY: path.join(options.stateDirectory, 'media'),
    ALLOWED_ORIGINS: JSON.stringify(options.previewOrigins),
    REDIRECT_URIS: JSON.stringify(['rivetlog://auth/callback', ...callbackUris]),
    PUBLIC_URL: options.publicUrl,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warning',
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(options.mailPort),
    MAIL_SECURITY: 'none',
    MAIL_SENDER: 'Rivetlog <rivetlog@dev.example>',
    // A phone on the local network reaches the API over plain HTTP.
    AUTHLIB_INSECURE_TRANSPORT: '1',
  };
}

export function buildApiArguments(
  address: string,
  application = 'rivetlog.app:create_app()',
): string[] {
  return [
    ...['-m', 'gunicorn', application, '--config', 'python:rivetlog.gunicorn_config'],
    ...['--bind', address, '--graceful-timeout', '1'],
  ];
}

export function buildWorkerArguments(stateDirectory: string): string[] {
  return [
    ...['-m', 'celery', '--quiet', '--app', 'rivetlog.worker', 'worker', '--concurrency', '1'],
    ...['--beat', '--schedule', path.join(stateDirectory, 'beat-schedule')],
  ];
}

export function getMailDirectory(stateDirectory: string): string {
  return path.join(stateDirectory, 'mail');
}

export function buildMailArguments(port: number, stateDirectory: string): string[] {
  const scriptPath = path.join(ROOT_DIRECTORY, 'dev/runner/mail_stand_in.py');
  return [scriptPath, String(port), getMailDirectory(stateDirectory)];
}

/** Runs a command of `dev/seed`. It throws if the command fails. */
export function runSeedCommand(serverEnvironment: Record<string, string>, ...args: string[]): void {
  execFileSync(PYTHON, ['-m', 'dev.seed', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...serverEnvironment },
    stdio: 'inherit',
  });
}
