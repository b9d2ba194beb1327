/** The tests use their own ports and database, so they can run beside `npm run dev`. */
import {execSync} from 'node:child_process';

const serverPort = Number(process.env.SERVER_PORT ?? 8000) + 1;
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173) + 1;
const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql:///handspan_dev',
);
databaseUrl.pathname += '_e2e';

export const SERVER_URL = `http://127.0.0.1:${serverPort}`;
export const PREVIEW_URL = `http://127.0.0.1:${previewPort}`;

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  PUBLIC_URL: SERVER_URL,
  SERVER_PORT: String(serverPort),
  PREVIEW_PORT: String(previewPort),
};

/** Prefers the headless shell, which opens a page several times faster than the full browser. */
export function findChromium(): string {
  try {
    return (
      process.env.CHROMIUM_PATH ??
      execSync(
        'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser',
      )
        .toString()
        .trim()
    );
  } catch {
    throw new Error(
      'Chromium is missing: put it on PATH, or set CHROMIUM_PATH.',
    );
  }
}
