import { supportsPlacidus } from '../chart/houses';
import { resolveBirthOffset } from './birthOffset';
import { MIN_BIRTH_DATE } from './limits';
import { getChartTime, MAX_LABEL_LENGTH } from './profile';
import { parseLatitude, parseLongitude } from './typedNumbers';

/**
 * Checks a birth draft. The result holds the parsed `latitude`, `longitude` and `offset`, the names
 * of the `invalidFields` in form order, and `birthData`, which is null unless every field is valid.
 */
export function validateBirthDraft(draft, today) {
  const { birthDate, timeUnknown } = draft;
  const latitude = parseLatitude(draft.latitudeText);
  const longitude = parseLongitude(draft.longitudeText);
  const offset = resolveBirthOffset(draft);
  const isPolar = latitude.value !== undefined && !supportsPlacidus(latitude.value);
  // A chart without a birth time has no houses, so there is nothing to ask the user.
  const houseSystem = isPolar && timeUnknown ? 'whole' : draft.houseSystem;

  const validityByField = {
    birthDate: birthDate !== null && birthDate >= MIN_BIRTH_DATE && birthDate <= today,
    birthTime: getChartTime(draft) !== null,
    coordinates: latitude.value !== undefined && longitude.value !== undefined,
    offset: offset.value !== undefined,
    houseSystem: !isPolar || houseSystem === 'whole',
  };
  const invalidFields = Object.keys(validityByField).filter((field) => !validityByField[field]);

  const birthData = {
    label: draft.label.trim().slice(0, MAX_LABEL_LENGTH) || null,
    birthDate,
    birthTime: timeUnknown ? null : draft.birthTime,
    timeUnknown,
    placeName: draft.placeName,
    latitude: latitude.value,
    longitude: longitude.value,
    zoneName: draft.zoneName,
    utcOffsetMinutes: offset.value,
    houseSystem,
  };
  const isValid = invalidFields.length === 0;
  return { latitude, longitude, offset, invalidFields, birthData: isValid ? birthData : null };
}
