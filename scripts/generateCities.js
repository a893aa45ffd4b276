// Writes the bundled city index from GeoNames data (CC BY 4.0).
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { selectAlternateNames } from './cities/alternateNames';
import { addAreaNames } from './cities/areaNames';
import { encodeCityIndex } from './cities/encodeCityIndex';
import { readGeoNamesRows } from './cities/geoNamesRows';

const OUTPUT_PATH = path.join(__dirname, '../assets/data/cities.json');
const MAX_OUTPUT_BYTES = 12_000_000;
const SOURCE = 'Adapted from GeoNames (geonames.org), CC BY 4.0';

const cities = selectAlternateNames(addAreaNames(readGeoNamesRows()));
const json = `${JSON.stringify({ source: SOURCE, ...encodeCityIndex(cities) })}\n`;
const byteCount = Buffer.byteLength(json);
if (byteCount > MAX_OUTPUT_BYTES) {
  throw new RangeError(`The index has ${byteCount} bytes; the limit is ${MAX_OUTPUT_BYTES}`);
}
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${cities.length} cities in ${byteCount} bytes to ${OUTPUT_PATH}`);
