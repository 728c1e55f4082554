import fs from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(file => fs.existsSync(file));

/** Playwright's launch options for the installed Chromium, with its own traffic off. */
export function chromiumOptions() {
  const executablePath = process.env.CHROMIUM || onPath();
  if (!executablePath) {
    throw new Error('Put Chromium on the PATH, or set CHROMIUM to its file.');
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}
