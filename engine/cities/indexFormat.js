/**
 * The city index is searched as it is stored, so that loading it decodes nothing.
 *
 *   zoneNames   IANA names
 *   countries   { [countryCode]: { name, qualifiers } }
 *   regions     [name, countryCode, qualifiers][]
 *   blocks      "<region><zone>district;<latitude><longitude>name;…", cities that share a header
 *   keyBuckets  { [first character of a key]: ";rest of key:<cityId>…" }, highest rank first
 *   cells       [center latitude, center longitude, "<block>…"][], the blocks in each grid cell
 *
 * <…> is a fixed-width base-36 integer. `qualifiers` is ",phrase,phrase," in search words. Blocks
 * percent-encode non-ASCII text, because one such character makes Hermes store a string as UTF-16.
 */
export const RADIX = 36;
export const FIELD_WIDTHS = { region: 3, zone: 2, coordinate: 4, block: 3, cityId: 4 };
export const ENTRY_SEPARATOR = ';';
export const KEY_TERMINATOR = ':';
export const PHRASE_SEPARATOR = ',';

/** A cityId is blockIndex × BLOCK_CAPACITY + the city's index in its block. */
export const BLOCK_CAPACITY = 36;

/** A coordinate is stored as (degrees + COORDINATE_BIAS_DEGREES) × UNITS_PER_DEGREE. */
export const COORDINATE_BIAS_DEGREES = 180;
export const UNITS_PER_DEGREE = 1000;

export const CELL_SIZE_DEGREES = 2;
