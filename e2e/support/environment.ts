import which from 'which';

export const APP_PORT = Number(process.env.E2E_PORT ?? 8700);
export const API_PORT = APP_PORT + 1;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH: set CHROMIUM_PATH to a Chromium or Chrome executable',
    );
  }
  return executablePath;
}
