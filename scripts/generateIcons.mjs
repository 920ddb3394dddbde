// Renders assets/icon/mark.svg into the launcher, notification and splash images of both projects.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const MARK_PATH = 'assets/icon/mark.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_CATALOG_DIRECTORY = 'ios/Kosong/Images.xcassets';
const BACKGROUND_COLOR = '#002682';
const TRANSPARENT = '#00000000';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ANDROID_ICONS = [
  // Android 7 has no adaptive icons.
  { type: 'mipmap', name: 'ic_launcher', sizeDp: 48, markRatio: 0.58, isRound: true },
  // The mark's corners stay inside the 66 dp circle that no launcher mask clips.
  { type: 'mipmap', name: 'ic_launcher_foreground', sizeDp: 108, markRatio: 0.4 },
  { type: 'drawable', name: 'ic_notification', sizeDp: 24, markRatio: 0.92, isWhite: true },
  { type: 'drawable', name: 'bootsplash_logo', sizeDp: 288, markRatio: 1 / 3 },
];

const APP_ICON = { size: 1024, markRatio: 0.62 };
const IOS_ICONS = [
  { name: 'AppIcon.appiconset/light', ...APP_ICON, background: BACKGROUND_COLOR },
  // iOS draws its own background behind the dark icon, and tints by luminance.
  { name: 'AppIcon.appiconset/dark', ...APP_ICON },
  { name: 'AppIcon.appiconset/tinted', ...APP_ICON, background: '#000000', isWhite: true },
  { name: 'BootSplashLogo.imageset/logo@2x', size: 192, markRatio: 1 },
  { name: 'BootSplashLogo.imageset/logo@3x', size: 288, markRatio: 1 },
];

function renderMark(size, isWhite) {
  const mark = sharp(MARK_PATH, { density: 2400 }).resize(size, size);
  return (isWhite ? mark.linear(0, 255) : mark).png().toBuffer();
}

function createCircle(size) {
  return Buffer.from(
    `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="48%" fill="${BACKGROUND_COLOR}"/></svg>`,
  );
}

async function writeIcon(
  filePath,
  { size, markRatio, background = TRANSPARENT, isRound, isWhite },
) {
  // An even margin keeps the mark centred.
  const margin = Math.round((size * (1 - markRatio)) / 2);
  const mark = await renderMark(size - 2 * margin, isWhite);
  const layers = isRound ? [createCircle(size), mark] : [mark];
  const icon = sharp({ create: { width: size, height: size, channels: 4, background } }).composite(
    layers.map(input => ({ input })),
  );
  await mkdir(path.dirname(filePath), { recursive: true });
  // App Store Connect rejects a primary icon that has an alpha channel.
  await (background === TRANSPARENT ? icon : icon.removeAlpha()).png().toFile(filePath);
}

async function writeAndroidIcons() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const { type, name, sizeDp, ...style } of ANDROID_ICONS) {
      const filePath = `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`;
      await writeIcon(filePath, { ...style, size: sizeDp * scale });
    }
  }
}

async function writeIosIcons() {
  for (const { name, ...style } of IOS_ICONS) {
    await writeIcon(`${IOS_CATALOG_DIRECTORY}/${name}.png`, style);
  }
}

await writeAndroidIcons();
await writeIosIcons();
