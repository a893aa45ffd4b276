import { resolveUtcOffsets } from '../time/utcOffsets';
import { isSupportedOffset } from './limits';
import { getChartTime } from './profile';
import { parseUtcOffset } from './typedNumbers';

const STATUS_BY_OFFSET_COUNT = ['skipped', 'unique', 'repeated'];

function lookUpZoneOffsets(draft) {
  const localTime = getChartTime(draft);
  if (draft.placeName === null) {
    return { zoneStatus: 'absent', zoneOffsets: [] };
  }
  if (draft.birthDate === null || localTime === null) {
    return { zoneStatus: 'pending', zoneOffsets: [] };
  }
  try {
    const { zoneName, birthDate: localDate } = draft;
    const zoneOffsets = resolveUtcOffsets({ zoneName, localDate, localTime });
    if (zoneOffsets.every(isSupportedOffset)) {
      return { zoneStatus: STATUS_BY_OFFSET_COUNT[zoneOffsets.length], zoneOffsets };
    }
  } catch {
    // Reported below as 'failed', which makes the form ask for the offset.
  }
  return { zoneStatus: 'failed', zoneOffsets: [] };
}

/**
 * Returns the UTC offset of a birth draft as `value` (minutes, undefined while there is none) or
 * `errorCode`, with the zone lookup's `zoneOffsets` and `zoneStatus`: 'absent' (no city), 'pending'
 * (no date or time), 'failed', 'skipped', 'unique' or 'repeated'.
 */
export function resolveBirthOffset(draft) {
  const lookup = lookUpZoneOffsets(draft);
  if (draft.offsetText !== null) {
    return { ...lookup, ...parseUtcOffset(draft.offsetText) };
  }
  const zoneOffset = lookup.zoneStatus === 'unique' ? lookup.zoneOffsets[0] : undefined;
  return { ...lookup, value: draft.chosenOffsetMinutes ?? zoneOffset };
}
