import fs from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import type * as Metro from './metro';

/** Where the page gets the app from. */
export interface BundleSource {
  url: string;
  /** Listens on no port: the preview hands it requests. */
  server: Server;
}

export type BundleMode = 'development' | 'production';

const fileOf = (mode: BundleMode) => `out/preview/${mode}.js`;

const changedAt = (file: string) =>
  fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const inputs = () => [
  'package.json',
  'package-lock.json',
  'babel.config.js',
  'metro.config.js',
  ...['src', 'dev'].flatMap(folder =>
    fs
      .readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .map(file => path.join(folder, file)),
  ),
];

/** Builds the browser's bundle into `out/`, unless the one there is up to date. */
export async function buildBundle(mode: BundleMode): Promise<void> {
  const file = fileOf(mode);
  const builtAt = changedAt(file);
  if (inputs().some(input => changedAt(input) >= builtAt)) {
    const begun = new Date();
    // Metro is slow to load, and each test worker loads this module.
    const { bundleCode }: typeof Metro = require('./metro');
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, await bundleCode(mode));
    fs.utimesSync(file, begun, begun);
  }
}

/** Serves what `buildBundle` has made. */
export const builtBundle = (mode: BundleMode): BundleSource => ({
  url: '/app.js',
  server: createServer((request, response) =>
    request.url === '/app.js'
      ? response.end(fs.readFileSync(fileOf(mode)))
      : response.writeHead(404).end(),
  ),
});
