import { isKnownZone } from '../time/utcOffsets';

/**
 * The state of the Birth Data form. The UTC offset is `offsetText` if the user typed one, else
 * `chosenOffsetMinutes` (the saved one, or the choice for a repeated clock time), else the zone's.
 */
const EMPTY_DRAFT = {
  label: '',
  birthDate: null,
  birthTime: null,
  timeUnknown: false,
  placeName: null,
  zoneName: null,
  latitudeText: '',
  longitudeText: '',
  offsetText: null,
  chosenOffsetMinutes: null,
  houseSystem: 'placidus',
};

const AUTOMATIC_OFFSET = { offsetText: null, chosenOffsetMinutes: null };

export function createBirthDraft(profile) {
  if (profile === null) {
    return EMPTY_DRAFT;
  }
  return {
    label: profile.label ?? '',
    birthDate: profile.birthDate,
    birthTime: profile.birthTime,
    timeUnknown: profile.timeUnknown,
    placeName: profile.placeName,
    zoneName: profile.zoneName,
    latitudeText: String(profile.latitude),
    longitudeText: String(profile.longitude),
    offsetText: null,
    chosenOffsetMinutes: profile.utcOffsetMinutes,
    houseSystem: profile.houseSystem,
  };
}

/** Applies `changes` to the date, time or `timeUnknown`. A known zone then supplies the offset. */
export function changeBirthMoment(draft, changes) {
  const isChanged = Object.keys(changes).some((field) => changes[field] !== draft[field]);
  const hasKnownZone = draft.zoneName !== null && isKnownZone(draft.zoneName);
  return { ...draft, ...changes, ...(isChanged && hasKnownZone ? AUTOMATIC_OFFSET : {}) };
}

export function selectBirthCity(draft, city) {
  const nameParts = new Set([city.name, city.region, city.countryName].filter(Boolean));
  return {
    ...draft,
    ...AUTOMATIC_OFFSET,
    placeName: [...nameParts].join(', '),
    zoneName: city.zoneName || null,
    latitudeText: String(city.latitude),
    longitudeText: String(city.longitude),
  };
}

/** Applies `changes` to the coordinate texts. A selected city and its offset no longer apply. */
export function changeCoordinates(draft, changes) {
  if (draft.placeName === null) {
    return { ...draft, ...changes };
  }
  return { ...draft, ...changes, chosenOffsetMinutes: null, placeName: null, zoneName: null };
}
