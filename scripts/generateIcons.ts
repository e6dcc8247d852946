import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { findChromium } from './support/findChromium';
import { ROOT_DIRECTORY } from './support/paths';
import { runScript } from './support/runScript';

const ANDROID_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main/res');
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios/Bellslip/Images.xcassets');

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Idiom, size in points, and scales. */
const IOS_ICONS: [string, number, number[]][] = [
  ['iphone', 20, [2, 3]],
  ['iphone', 29, [2, 3]],
  ['iphone', 40, [2, 3]],
  ['iphone', 60, [2, 3]],
  ['ipad', 20, [1, 2]],
  ['ipad', 29, [1, 2]],
  ['ipad', 40, [1, 2]],
  ['ipad', 76, [1, 2]],
  ['ipad', 83.5, [2]],
  ['ios-marketing', 1024, [1]],
];

const LAUNCH_LOGO_SIZE = 96;

const logo = readFileSync(
  path.join(ROOT_DIRECTORY, 'src/assets/logo.svg'),
  'utf8',
);

/** An adaptive icon shows the middle 72 dp of a 108 dp layer. */
const ADAPTIVE_CSS = 'svg { scale: calc(72 / 108) }';

/** CSS that derives each form of the icon from the logo. */
const STYLES = {
  original: '',
  square: 'rect { rx: 0 }',
  round: 'rect { rx: 48px }',
  foreground: `${ADAPTIVE_CSS} rect { display: none }`,
  // Android tints this layer by its alpha, so the filter makes yellow opaque and navy transparent.
  monochrome: `${ADAPTIVE_CSS} svg { filter: url(#red-to-alpha) }`,
};

const RED_TO_ALPHA_FILTER = `<filter id="red-to-alpha">
  <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  1.2 0 0 0 -0.1" />
</filter>`;

async function renderImage(
  page: Page,
  style: keyof typeof STYLES,
  size: number,
  filePath: string,
): Promise<void> {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      svg { position: fixed; inset: 0; width: 100%; height: 100% }
      ${STYLES[style]}
    </style>
    ${logo}<svg>${RED_TO_ALPHA_FILTER}</svg>`);
  // The App Store rejects an icon that has an alpha channel.
  await page.screenshot({ path: filePath, omitBackground: style !== 'square' });
}

async function renderAndroidImages(page: Page): Promise<void> {
  const images = [
    ['mipmap', 'ic_launcher', 'original', 48],
    ['mipmap', 'ic_launcher_round', 'round', 48],
    ['mipmap', 'ic_launcher_foreground', 'foreground', 108],
    ['mipmap', 'ic_launcher_monochrome', 'monochrome', 108],
    ['drawable', 'launch_logo', 'original', LAUNCH_LOGO_SIZE],
  ] as const;

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [type, name, style, size] of images) {
      const filePath = path.join(
        ANDROID_DIRECTORY,
        `${type}-${density}`,
        `${name}.png`,
      );
      await renderImage(page, style, size * scale, filePath);
    }
  }
}

async function renderIosImageSet(
  page: Page,
  setName: string,
  style: keyof typeof STYLES,
  entries: typeof IOS_ICONS,
): Promise<void> {
  const directory = path.join(IOS_DIRECTORY, setName);
  const images = [];
  for (const [idiom, size, scales] of entries) {
    for (const scale of scales) {
      const filename = `${size * scale}.png`;
      await renderImage(
        page,
        style,
        size * scale,
        path.join(directory, filename),
      );
      images.push({
        filename,
        idiom,
        scale: `${scale}x`,
        size: idiom === 'universal' ? undefined : `${size}x${size}`,
      });
    }
  }
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeFile(
    path.join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

runScript(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await renderAndroidImages(page);
    await renderIosImageSet(page, 'AppIcon.appiconset', 'square', IOS_ICONS);
    await renderIosImageSet(page, 'LaunchLogo.imageset', 'original', [
      ['universal', LAUNCH_LOGO_SIZE, [1, 2, 3]],
    ]);
  } finally {
    await browser.close();
  }
});
