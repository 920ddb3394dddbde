import { readdirSync, readFileSync } from 'node:fs';
import { version } from '../../package.json';

const fontFileNames = readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf'));

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

test('the iOS version equals the version in package.json', () => {
  expect(readText('ios/Kosong.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`);
});

test.each(fontFileNames)('iOS bundles and registers %s', fileName => {
  expect(readText('ios/Kosong.xcodeproj/project.pbxproj')).toContain(`${fileName} in Resources`);
  expect(readText('ios/Kosong/Info.plist')).toContain(`<string>${fileName}</string>`);
});

// An app that is built with the iOS 27 SDK and has no scene delegate crashes at launch.
test('iOS declares and compiles a scene delegate', () => {
  expect(readText('ios/Kosong/Info.plist')).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(readText('ios/Kosong.xcodeproj/project.pbxproj')).toContain(
    'SceneDelegate.swift in Sources',
  );
});

test.each(['backup_rules.xml', 'data_extraction_rules.xml'])(
  "Android's %s includes only the favourites storage",
  fileName => {
    const rules = readText(`android/app/src/main/res/xml/${fileName}`);

    const includedPaths = [...rules.matchAll(/<include [^>]*path="(.+?)"/g)].map(match => match[1]);

    expect(new Set(includedPaths)).toEqual(new Set(['mmkv/favourites', 'mmkv/favourites.crc']));
  },
);
