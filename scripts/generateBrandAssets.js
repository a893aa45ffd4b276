/** Renders the emblem, the mark, the Moon, the app icons and the splash image to assets/brand/. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { drawEmblem } from './brand/emblem';
import { drawIconBackground } from './brand/iconBackground';
import { COMPACT_MARK, DETAILED_MARK, drawMark, drawMonochromeMark } from './brand/mark';
import { drawMoon } from './brand/moon';
import { createSvgDocument, scaleLayer } from './brand/svg';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/brand');

const APP_ICON_SCALE = 0.84;
/** No launcher mask clips the central 66 dp circle of a 108 dp adaptive icon. */
const ADAPTIVE_ICON_SCALE = 62 / 108;
/** A 24 dp status bar icon has a 22 dp content area. */
const NOTIFICATION_ICON_SCALE = 22 / 24;

const ASSETS = [
  { fileName: 'emblem.png', sizePixels: 1080, layers: [drawEmblem()] },
  { fileName: 'mark.png', sizePixels: 384, layers: [drawMark(DETAILED_MARK)] },
  { fileName: 'moon.png', sizePixels: 600, layers: [drawMoon()] },
  { fileName: 'splash.png', sizePixels: 720, layers: [drawMark(DETAILED_MARK)] },
  {
    fileName: 'icon.png',
    sizePixels: 1024,
    layers: [drawIconBackground(), scaleLayer(APP_ICON_SCALE, drawMark(COMPACT_MARK))],
    isOpaque: true,
  },
  {
    fileName: 'adaptive-foreground.png',
    sizePixels: 432,
    layers: [scaleLayer(ADAPTIVE_ICON_SCALE, drawMark(COMPACT_MARK))],
  },
  {
    fileName: 'adaptive-monochrome.png',
    sizePixels: 432,
    layers: [scaleLayer(ADAPTIVE_ICON_SCALE, drawMonochromeMark())],
  },
  {
    fileName: 'notification-icon.png',
    sizePixels: 96,
    layers: [scaleLayer(NOTIFICATION_ICON_SCALE, drawMonochromeMark())],
  },
];

async function renderAsset({ fileName, sizePixels, layers, isOpaque = false }) {
  const image = sharp(Buffer.from(createSvgDocument({ sizePixels, layers })));
  const { size } = await (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`${fileName}: ${sizePixels} px, ${Math.round(size / 1024)} KB`);
}

async function generateBrandAssets() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const asset of ASSETS) {
    await renderAsset(asset);
  }
}

generateBrandAssets();
