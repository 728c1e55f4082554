import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { dependencies } from '../../package.json';

const COLD_BUILD_MS = 600_000;
const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'odowatt-release-'));
const binaries = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
  linux: 'linux64-bin',
};
const hermesc = `node_modules/hermes-compiler/hermesc/${binaries[process.platform]}/hermesc`;

const reactNative = (...words) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...words],
    {
      encoding: 'utf8',
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );

afterAll(() => fs.rmSync(folder, { recursive: true }));

test.each(['ios', 'android'])(
  'the %s bundle compiles for Hermes and holds no stand-in',
  platform => {
    const file = ending => path.join(folder, `${platform}.${ending}`);
    reactNative(
      ...`bundle --platform ${platform} --dev false --minify false`.split(' '),
      ...['--entry-file', 'index.js', '--bundle-output', file('js')],
      ...['--sourcemap-output', file('map')],
    );
    const sources = JSON.parse(
      fs.readFileSync(file('map'), 'utf8'),
    ).sources.map(source => path.relative('.', source));
    expect(sources).toContain(path.join('src', 'App.tsx'));
    expect(
      sources.filter(source =>
        /^(dev|bench|__tests__)\b|react-native-web|sql\.js/.test(source),
      ),
    ).toEqual([]);

    execFileSync(hermesc, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      file('hbc'),
      file('js'),
    ]);
    expect(fs.statSync(file('hbc')).size).toBeGreaterThan(1_000_000);
  },
  COLD_BUILD_MS,
);

test('every native library links on both platforms', () => {
  const linked = JSON.parse(reactNative('config')).dependencies;
  const native = Object.keys(dependencies).filter(name =>
    fs.existsSync(`node_modules/${name}/android`),
  );
  const unlinked = [...native, 'react-native-sqlite-storage'].filter(
    name => !linked[name]?.platforms.ios || !linked[name]?.platforms.android,
  );
  expect(native).toContain('react-native-ble-plx');
  expect(unlinked).toEqual([]);
});
