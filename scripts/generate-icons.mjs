// Renders the launcher icons and launch screen logos of both platforms from assets/logo.svg.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Yardtill/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LOGO_VIEW_BOX_SIZE = 96;
const LAUNCH_LOGO_SIZE = 160;

const logo = readFileSync(path.join(PROJECT_ROOT, 'assets/logo.svg'), 'utf8');
const [roundedBackground, brandColor] = logo.match(/<rect .*fill="(#\w+)"\/>/);
const [tag] = logo.match(/<g .*<\/g>/s);

const ARTWORK = {
  tag,
  rounded: roundedBackground + tag,
  circular: `<circle cx="48" cy="48" r="48" fill="${brandColor}"/>${tag}`,
  square: `<rect width="96" height="96" fill="${brandColor}"/>${tag}`,
  // Android tints a themed icon by its alpha channel, so the circles are masked out of the tag.
  monochrome: `<style>circle { fill: black }</style><mask id="tag">${tag}</mask>
    <rect width="96" height="96" mask="url(#tag)"/>`,
};

// `canvasSize` and `logoSize` are in points; the logo is centered on the canvas.
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', artwork: 'rounded', canvasSize: 48, logoSize: 44 },
  { type: 'mipmap', name: 'ic_launcher_round', artwork: 'circular', canvasSize: 48, logoSize: 44 },
  { type: 'mipmap', name: 'ic_launcher_foreground', artwork: 'tag', canvasSize: 108, logoSize: 68 },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    artwork: 'monochrome',
    canvasSize: 108,
    logoSize: 68,
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    artwork: 'tag',
    canvasSize: 288,
    logoSize: LAUNCH_LOGO_SIZE,
  },
];

const images = [
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({ type, name, ...layout }) => ({
      outputPath: `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      scale,
      ...layout,
    })),
  ),
  ...[2, 3].map(scale => ({
    outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    scale,
    artwork: 'tag',
    canvasSize: LAUNCH_LOGO_SIZE,
    logoSize: LAUNCH_LOGO_SIZE,
  })),
  {
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    scale: 1,
    artwork: 'square',
    canvasSize: 1024,
    logoSize: 1024,
  },
];

async function renderImage(page, { outputPath, scale, artwork, canvasSize, logoSize }) {
  const viewBoxSize = (LOGO_VIEW_BOX_SIZE * canvasSize) / logoSize;
  const origin = (LOGO_VIEW_BOX_SIZE - viewBoxSize) / 2;
  await page.setViewportSize({ width: canvasSize * scale, height: canvasSize * scale });
  await page.setContent(
    `<svg style="position: fixed; inset: 0" viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">
      ${ARTWORK[artwork]}
    </svg>`,
  );
  // The App Store rejects an icon with an alpha channel.
  await page.screenshot({
    path: path.join(PROJECT_ROOT, outputPath),
    omitBackground: artwork !== 'square',
  });
}

const browser = await chromium.launch({
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
});
try {
  const page = await browser.newPage();
  for (const image of images) {
    await renderImage(page, image);
  }
} finally {
  await browser.close();
}
console.log(`Rendered ${images.length} images`);
