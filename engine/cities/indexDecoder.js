import {
  BLOCK_CAPACITY,
  COORDINATE_BIAS_DEGREES,
  ENTRY_SEPARATOR,
  FIELD_WIDTHS,
  KEY_TERMINATOR,
  RADIX,
  UNITS_PER_DEGREE,
} from './indexFormat';

function readInteger(text, offset, width) {
  return parseInt(text.slice(offset, offset + width), RADIX);
}

function readDegrees(record, offset) {
  const units = readInteger(record, offset, FIELD_WIDTHS.coordinate);
  return (units - COORDINATE_BIAS_DEGREES * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}

function readPosition(record) {
  return {
    latitude: readDegrees(record, 0),
    longitude: readDegrees(record, FIELD_WIDTHS.coordinate),
  };
}

function getCityBlock(cityIndex, cityId) {
  return cityIndex.blocks[Math.floor(cityId / BLOCK_CAPACITY)];
}

function listRecords(block) {
  return block.split(ENTRY_SEPARATOR).slice(1);
}

function readRegion(cityIndex, block) {
  return cityIndex.regions[readInteger(block, 0, FIELD_WIDTHS.region)];
}

/** Returns the name of the county or similar division that contains the city, or ''. */
export function readDistrict(cityIndex, cityId) {
  const block = getCityBlock(cityIndex, cityId);
  const offset = FIELD_WIDTHS.region + FIELD_WIDTHS.zone;
  return decodeURIComponent(block.slice(offset, block.indexOf(ENTRY_SEPARATOR)));
}

/** Returns every name and abbreviation of the city's region and country as ",phrase,phrase,". */
export function readQualifiers(cityIndex, cityId) {
  const [, countryCode, qualifiers] = readRegion(cityIndex, getCityBlock(cityIndex, cityId));
  return qualifiers + cityIndex.countries[countryCode].qualifiers;
}

export function readCity(cityIndex, cityId) {
  const block = getCityBlock(cityIndex, cityId);
  const record = listRecords(block)[cityId % BLOCK_CAPACITY];
  const [region, countryCode] = readRegion(cityIndex, block);
  return {
    name: decodeURIComponent(record.slice(2 * FIELD_WIDTHS.coordinate)),
    region,
    countryCode,
    countryName: cityIndex.countries[countryCode].name,
    ...readPosition(record),
    zoneName: cityIndex.zoneNames[readInteger(block, FIELD_WIDTHS.region, FIELD_WIDTHS.zone)],
  };
}

/** Returns up to `maxCount` ids of cities whose key is `key`, or starts with it, in rank order. */
export function findCityIds(cityIndex, { key, isPrefix, maxCount }) {
  const bucket = cityIndex.keyBuckets[key[0]] ?? '';
  const searchText = ENTRY_SEPARATOR + key.slice(1) + (isPrefix ? '' : KEY_TERMINATOR);
  const cityIds = new Set();
  let offset = bucket.indexOf(searchText);
  while (offset !== -1 && cityIds.size < maxCount) {
    const idOffset = bucket.indexOf(KEY_TERMINATOR, offset) + 1;
    cityIds.add(readInteger(bucket, idOffset, FIELD_WIDTHS.cityId));
    offset = bucket.indexOf(searchText, idOffset);
  }
  return [...cityIds];
}

/** Returns `{ cityId, position }` for each city in a grid cell's `blockList`. */
export function listCityPositions(cityIndex, blockList) {
  const blockCount = blockList.length / FIELD_WIDTHS.block;
  const blockIndexes = Array.from({ length: blockCount }, (_, index) =>
    readInteger(blockList, index * FIELD_WIDTHS.block, FIELD_WIDTHS.block),
  );
  return blockIndexes.flatMap((blockIndex) =>
    listRecords(cityIndex.blocks[blockIndex]).map((record, recordIndex) => ({
      cityId: blockIndex * BLOCK_CAPACITY + recordIndex,
      position: readPosition(record),
    })),
  );
}
