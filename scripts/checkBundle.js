/** Checks the size and the fonts of the Android bundle that `npm run export:native` wrote. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { FONTS } from '../constants/theme';

const EXPORT_DIRECTORY = path.join(__dirname, '../build/native');
const MAX_BUNDLE_BYTES = 20_000_000;
const ICON_FONT_COUNT = 1;

const metadata = JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
const { bundle, assets } = metadata.fileMetadata.android;
const bundleBytes = statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
const expectedFontCount = Object.keys(FONTS).length + ICON_FONT_COUNT;

console.log(`Android bytecode: ${(bundleBytes / 1e6).toFixed(1)} MB, with ${fontCount} fonts`);
assert(bundleBytes < MAX_BUNDLE_BYTES, `${bundle} exceeds ${MAX_BUNDLE_BYTES} bytes`);
assert.equal(
  fontCount,
  expectedFontCount,
  `Expected ${expectedFontCount} fonts, found ${fontCount}`,
);
