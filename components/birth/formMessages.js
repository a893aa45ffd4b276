const SIGN_CONFLICT_MESSAGE = 'Use a minus sign or a compass letter, not both.';

/** Messages by the error code of the field's parser. */
export const LATITUDE_ERRORS = {
  malformed: 'Enter a latitude such as 40.71 or 33.87 S.',
  outOfRange: 'Latitude must be between −90 and 90.',
  wrongAxis: 'Latitude is north or south, so use N or S.',
  conflictingSign: SIGN_CONFLICT_MESSAGE,
};

export const LONGITUDE_ERRORS = {
  malformed: 'Enter a longitude such as −74.01 or 151.21 E.',
  outOfRange: 'Longitude must be between −180 and 180.',
  wrongAxis: 'Longitude is east or west, so use E or W.',
  conflictingSign: SIGN_CONFLICT_MESSAGE,
};

export const OFFSET_ERRORS = {
  malformed: 'Enter an offset such as −4:00, UTC+5:30, or minutes such as −240.',
  outOfRange: 'The offset must be between −720 and +840 minutes (UTC−12 to UTC+14).',
  probablyHours:
    'That looks like hours. Add the minutes, as in −4:00, or type minutes, as in −240.',
  ambiguousUnit: 'That could be hours or minutes. Add a colon, as in +5:30, or “min” for minutes.',
};

/** Messages by the location service's status. */
export const LOCATION_MESSAGES = {
  denied: 'Location is not allowed for Ownsky. Type your birthplace instead.',
  disabled: 'Location is turned off on this phone. Type your birthplace instead.',
  timeout: 'Finding your location took too long. Try again, or type your birthplace.',
  unavailable: 'Your location could not be found. Type your birthplace instead.',
};

/** What to do next, by the first invalid field. */
export const NEXT_STEP_MESSAGES = {
  birthDate: 'Choose your birth date to continue.',
  birthTime: 'Choose your birth time, or say that you don’t know it.',
  coordinates: 'Add your birthplace to continue.',
  offset: 'Confirm the UTC offset above to continue.',
  houseSystem: 'Choose Whole Sign to continue.',
};
