// Writes the format that engine/cities/indexFormat.js describes.
import {
  BLOCK_CAPACITY,
  CELL_SIZE_DEGREES,
  COORDINATE_BIAS_DEGREES,
  ENTRY_SEPARATOR,
  FIELD_WIDTHS,
  KEY_TERMINATOR,
  RADIX,
  UNITS_PER_DEGREE,
} from '../../engine/cities/indexFormat';
import { createCountryEntry, createRegionEntry } from './areaEntries';
import { groupBy } from './groupBy';
import { listWeightedKeys } from './searchKeys';

const ESCAPED_TEXT_PATTERN = new RegExp(`[^ -~]+|[%${ENTRY_SEPARATOR}]`, 'g');

function encodeInteger(value, width) {
  if (!Number.isInteger(value) || value < 0 || value >= RADIX ** width) {
    throw new RangeError(`value ${value} does not fit in a field of width ${width}`);
  }
  return value.toString(RADIX).padStart(width, '0');
}

function encodeDegrees(degrees) {
  const units = Math.round((degrees + COORDINATE_BIAS_DEGREES) * UNITS_PER_DEGREE);
  return encodeInteger(units, FIELD_WIDTHS.coordinate);
}

function escapeText(text) {
  return text.replace(ESCAPED_TEXT_PATTERN, encodeURIComponent);
}

function listDistinct(values) {
  return [...new Set(values)];
}

function getRegionKey(city) {
  return `${city.countryCode}|${city.region}`;
}

function splitIntoBlocks(cities) {
  const groups = groupBy(
    cities,
    (city) => `${getRegionKey(city)}|${city.district}|${city.zoneName}`,
  );
  return [...groups.values()].flatMap((group) =>
    Array.from({ length: Math.ceil(group.length / BLOCK_CAPACITY) }, (_, index) =>
      group.slice(index * BLOCK_CAPACITY, (index + 1) * BLOCK_CAPACITY),
    ),
  );
}

function encodeBlock(cities, { regionKeys, zoneNames }) {
  const [firstCity] = cities;
  const header =
    encodeInteger(regionKeys.indexOf(getRegionKey(firstCity)), FIELD_WIDTHS.region) +
    encodeInteger(zoneNames.indexOf(firstCity.zoneName), FIELD_WIDTHS.zone) +
    escapeText(firstCity.district ?? '');
  const records = cities.map(
    (city) => encodeDegrees(city.latitude) + encodeDegrees(city.longitude) + escapeText(city.name),
  );
  return [header, ...records].join(ENTRY_SEPARATOR);
}

function encodeKeyEntry({ key, cityId }) {
  return (
    ENTRY_SEPARATOR + key.slice(1) + KEY_TERMINATOR + encodeInteger(cityId, FIELD_WIDTHS.cityId)
  );
}

function encodeKeyBuckets(cityEntries) {
  const keyEntries = cityEntries
    .flatMap(({ city, cityId }) => listWeightedKeys(city).map((entry) => ({ ...entry, cityId })))
    .sort((first, second) => second.weight - first.weight);
  const buckets = [...groupBy(keyEntries, ({ key }) => key[0])];
  return Object.fromEntries(
    buckets.map(([character, entries]) => [character, entries.map(encodeKeyEntry).join('')]),
  );
}

function getCellCenter({ latitude, longitude }) {
  return [latitude, longitude].map(
    (degrees) => (Math.floor(degrees / CELL_SIZE_DEGREES) + 0.5) * CELL_SIZE_DEGREES,
  );
}

function encodeCells(cityEntries) {
  const cells = groupBy(cityEntries, ({ city }) => getCellCenter(city).join());
  return [...cells.values()].map((entries) => {
    const blocks = entries.map(({ blockIndex }) => encodeInteger(blockIndex, FIELD_WIDTHS.block));
    return [...getCellCenter(entries[0].city), listDistinct(blocks).join('')];
  });
}

/**
 * Builds a city index. Each of `cities` has `name`, `region`, `countryCode`, `latitude`,
 * `longitude`, `zoneName` and `population`, and optionally `asciiName`, `alternateNames`,
 * `regionCode` and `district`.
 */
export function encodeCityIndex(cities) {
  const zoneNames = listDistinct(cities.map((city) => city.zoneName));
  const countryCodes = listDistinct(cities.map((city) => city.countryCode));
  const citiesByRegion = groupBy(cities, getRegionKey);
  const regionKeys = [...citiesByRegion.keys()];
  const blocks = splitIntoBlocks(cities);
  const cityEntries = blocks.flatMap((block, blockIndex) =>
    block.map((city, index) => ({ city, blockIndex, cityId: blockIndex * BLOCK_CAPACITY + index })),
  );
  return {
    zoneNames,
    countries: Object.fromEntries(countryCodes.map((code) => [code, createCountryEntry(code)])),
    regions: [...citiesByRegion.values()].map(([firstCity]) => createRegionEntry(firstCity)),
    blocks: blocks.map((block) => encodeBlock(block, { regionKeys, zoneNames })),
    keyBuckets: encodeKeyBuckets(cityEntries),
    cells: encodeCells(cityEntries),
  };
}
