import fs from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';

const read = file => fs.readFileSync(`ios/${file}`, 'utf8');
const info = plist.parse(read('Odowatt/Info.plist'));
const { objects } = parseProject(read('Odowatt.xcodeproj/project.pbxproj'));

test('the scene manifest names SceneDelegate', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;
  expect(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
});

test('every Swift file is in the Sources build phase', () => {
  const compiledPaths = Object.values(objects)
    .find(object => object.isa === 'PBXSourcesBuildPhase')
    .files.map(id => objects[objects[id].fileRef].path);
  const expectedPaths = fs
    .readdirSync('ios/Odowatt')
    .filter(name => name.endsWith('.swift'))
    .map(name => `Odowatt/${name}`);
  expect(compiledPaths.sort()).toEqual(expectedPaths);
});

test('location updates go on in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['location']);
});

test.each([
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSBluetoothAlwaysUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('%s is a real sentence', key => {
  expect(info[key]).toMatch(/^[A-Z].{40,}\.$/);
});

test('the app claims no URL scheme, and allows no cleartext to the internet', () => {
  expect(info.CFBundleURLTypes).toBeUndefined();
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the privacy manifest declares no tracking and no collection', () => {
  expect(plist.parse(read('Odowatt/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('every typeface is copied into the app and listed', () => {
  const copied = Object.values(objects)
    .find(object => object.isa === 'PBXResourcesBuildPhase')
    .files.map(id => objects[objects[id].fileRef].path);
  const fonts = fs
    .readdirSync('assets/fonts')
    .filter(name => name.endsWith('.ttf'));
  expect(copied.filter(file => !fs.existsSync(`ios/${file}`))).toEqual([]);
  expect(copied.map(file => path.basename(file))).toEqual(
    expect.arrayContaining(fonts),
  );
  expect([...info.UIAppFonts].sort()).toEqual([
    'FontAwesome6_Solid.ttf',
    ...fonts,
  ]);
});

test.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])(
  '%s has its pictures',
  set => {
    const folder = `Odowatt/Images.xcassets/${set}`;
    const { images } = JSON.parse(read(`${folder}/Contents.json`));
    expect(fs.readdirSync(`ios/${folder}`).sort()).toEqual(
      ['Contents.json', ...images.map(image => image.filename)].sort(),
    );
  },
);
