import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { createTempDirectory } from '../support/cli';

const BUILD_TIMEOUT_MS = 900_000;

const HERMES_BINARY_DIRECTORIES = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
  linux: 'linux64-bin',
};
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_BINARY_DIRECTORIES[process.platform]}/hermesc`;

const DEV_ONLY_SOURCE = /^(dev|bench|__tests__)\b|react-native-web|sql\.js/;

const outputDirectory = createTempDirectory();

const runReactNativeCli = (...args) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8', env: { ...process.env, NODE_ENV: 'production' } },
  );

function buildBundle(platform, entryFile) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {
    bundlePath,
    sourcePaths: sources.map(source => path.relative('.', source)),
  };
}

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  let bundle;

  beforeAll(() => {
    bundle = buildBundle(platform, 'index.js');
  }, BUILD_TIMEOUT_MS);

  test('contains the app and no dev-only source', () => {
    const { sourcePaths } = bundle;
    expect(sourcePaths).toContain(path.join('src', 'App.tsx'));
    expect(sourcePaths.filter(file => DEV_ONLY_SOURCE.test(file))).toEqual([]);
  });

  test('compiles to Hermes bytecode', () => {
    const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
    execFileSync(HERMES_COMPILER, [
      '-O',
      '-w',
      '-emit-binary',
      `-out=${bytecodePath}`,
      bundle.bundlePath,
    ]);
    expect(fs.statSync(bytecodePath).size).toBeGreaterThan(1_000_000);
  });
});

test(
  'the phone dev entry bundles the real device with the stand-in hosts',
  () => {
    const { sourcePaths } = buildBundle('android', 'dev/phone/index.tsx');
    expect(sourcePaths).toContain(path.join('src', 'device', 'index.ts'));
    expect(sourcePaths).toContain(path.join('dev', 'service', 'hosts.ts'));
  },
  BUILD_TIMEOUT_MS,
);

test('every native library links on both platforms', () => {
  const linked = JSON.parse(runReactNativeCli('config')).dependencies;
  const native = Object.keys(dependencies).filter(name =>
    fs.existsSync(`node_modules/${name}/android`),
  );
  const unlinked = [...native, 'react-native-sqlite-storage'].filter(
    name => !linked[name]?.platforms.ios || !linked[name]?.platforms.android,
  );
  expect(native).toContain('react-native-ble-plx');
  expect(unlinked).toEqual([]);
});
