import fs from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';

const MAIN = 'android/app/src/main';
const read = file => fs.readFileSync(file, 'utf8');
const parse = file => new DOMParser().parseFromString(read(file), 'text/xml');
const all = (node, tag) => Array.from(node.getElementsByTagName(tag));
const attributes = element =>
  Object.fromEntries(
    Array.from(element.attributes).map(each => [each.localName, each.value]),
  );

const manifest = parse(`${MAIN}/AndroidManifest.xml`);
const permissions = removed =>
  all(manifest, 'uses-permission')
    .map(attributes)
    .filter(({ node }) => (node === 'remove') === removed)
    .map(({ name }) => name.replace('android.permission.', ''))
    .sort();

test('the app asks for what recording and Bluetooth need, and no more', () => {
  expect(permissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
  ]);
  expect(permissions(true)).toEqual(
    expect.arrayContaining([
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test('the scan permission drops neverForLocation, which filters out iBeacons', () => {
  expect(all(manifest, 'uses-permission').map(attributes)).toContainEqual({
    name: 'android.permission.BLUETOOTH_SCAN',
    remove: 'android:usesPermissionFlags',
  });
});

test('the foreground service is a location service, which has no time limit', () => {
  expect(all(manifest, 'service').map(attributes)).toEqual([
    {
      name: 'app.notifee.core.ForegroundService',
      foregroundServiceType: 'location',
      replace: 'android:foregroundServiceType',
    },
  ]);
});

test("only the sign-in callback is claimed of the carmaker's scheme", () => {
  expect(all(manifest, 'data').map(attributes)).toEqual([
    { scheme: 'tesla', host: 'auth', path: '/callback' },
  ]);
});

test.each(['cloud-backup', 'device-transfer'])('%s takes no data', way => {
  expect(attributes(all(manifest, 'application')[0])).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const [rules] = all(parse(`${MAIN}/res/xml/data_extraction_rules.xml`), way);
  expect(all(rules, 'exclude').map(rule => attributes(rule).domain)).toEqual([
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
  ]);
});

test('Gradle sets TLS 1.3 as the floor, and one version of Play location', () => {
  const [, mapsVersion] = read(
    'node_modules/react-native-maps/android/build.gradle',
  ).match(/googlePlayServicesLocationVersion', '([\d.]+)'/);
  const gradle = read('android/build.gradle');
  expect(gradle).toContain('minSdkVersion = 29');
  expect(gradle).toContain(`playServicesLocationVersion = "${mapsVersion}"`);
});

test('every resource that is named exists', () => {
  const files = fs
    .readdirSync(MAIN, { recursive: true })
    .filter(file => file.endsWith('.xml'));
  const text = files.map(file => parse(`${MAIN}/${file}`).toString()).join();
  const missing = [
    ...text.matchAll(/@(drawable|mipmap|xml|color|style|string)\/(\w+)/g),
  ]
    .filter(
      ([, kind, name]) =>
        !text.includes(`<${kind} name="${name}"`) &&
        !files.some(
          file => file.includes(kind) && file.endsWith(`${name}.xml`),
        ),
    )
    .map(([reference]) => reference)
    .filter(reference => !reference.includes('/abc_'));
  expect(missing).toEqual([]);
});
