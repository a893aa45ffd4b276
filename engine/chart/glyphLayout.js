import { normalizeDegrees } from '../angles';

const FULL_TURN = 360;

/**
 * A group is a run of glyphs that are drawn `separation` apart around the mean of their true
 * longitudes. Its `center` is not normalized, so that a group can span 0°.
 */
function mergeGroups(first, second) {
  const indexes = [...first.indexes, ...second.indexes];
  const longitudeSum = first.center * first.indexes.length + second.center * second.indexes.length;
  return { indexes, center: longitudeSum / indexes.length };
}

function isOverlapping(first, second, separation) {
  const requiredDistance = ((first.indexes.length + second.indexes.length) / 2) * separation;
  return second.center - first.center < requiredDistance;
}

/** Merges neighbors among `groups`, which are sorted by center, until none overlap. */
function mergeOverlappingGroups(groups, separation) {
  if (groups.length < 2) {
    return groups;
  }
  // The last group's neighbor is the first one, a full turn later.
  const nextGroups = [...groups.slice(1), { ...groups[0], center: groups[0].center + FULL_TURN }];
  const overlapIndex = groups.findIndex((group, index) =>
    isOverlapping(group, nextGroups[index], separation),
  );
  if (overlapIndex === -1) {
    return groups;
  }
  const mergedGroups = [...groups];
  mergedGroups[overlapIndex] = mergeGroups(groups[overlapIndex], nextGroups[overlapIndex]);
  mergedGroups.splice((overlapIndex + 1) % groups.length, 1);
  return mergeOverlappingGroups(mergedGroups, separation);
}

/**
 * Returns the longitude at which to draw each of `longitudes` (ecliptic degrees, 0 to 360), so that
 * the glyphs keep their order around the wheel and are at least `separation` degrees apart.
 * `separation` times the number of longitudes must not exceed 360.
 */
export function spreadGlyphs(longitudes, separation) {
  const groups = longitudes
    .map((longitude, index) => ({ indexes: [index], center: longitude }))
    .sort((first, second) => first.center - second.center);

  const displayLongitudes = [];
  for (const { indexes, center } of mergeOverlappingGroups(groups, separation)) {
    const startLongitude = center - ((indexes.length - 1) / 2) * separation;
    indexes.forEach((inputIndex, groupIndex) => {
      displayLongitudes[inputIndex] = normalizeDegrees(startLongitude + groupIndex * separation);
    });
  }
  return displayLongitudes;
}
