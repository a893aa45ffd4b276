import { SAMPLE_BIRTHS } from './sampleBirths';

const SAMPLE = { birthData: SAMPLE_BIRTHS.newYork };

/** Preview settings by scenario name. When several are named, later settings win. */
export const SCENARIOS = {
  fresh: {},
  sample: SAMPLE,
  history: { ...SAMPLE, pastReadingCount: 30, entryCount: 12, entryDayInterval: 3 },
  'history-90': { ...SAMPLE, pastReadingCount: 89, entryCount: 90 },
  'history-365': { ...SAMPLE, pastReadingCount: 364 },
  'journal-3650': { ...SAMPLE, pastReadingCount: 364, entryCount: 3650 },
  'time-unknown': { birthData: SAMPLE_BIRTHS.timeUnknown },
  polar: { birthData: SAMPLE_BIRTHS.polar },
  cluster: { birthData: SAMPLE_BIRTHS.cluster },
  'long-text': { birthData: SAMPLE_BIRTHS.longText, hasLongestText: true },
  locked: { ...SAMPLE, isLockEnabled: true },
  'fixed-clock': { nowUtc: '2027-01-09T17:00:00.000Z', zoneName: 'America/New_York' },
  'keep-data': { keepsData: true },
  'denied-permissions': { arePermissionsDenied: true },
  'failing-dataset': { isDatasetFailing: true },
  'failing-calculation': { ...SAMPLE, isCalculationFailing: true },
  'failing-write': { isWriteFailing: true },
  'failing-database': { isDatabaseFailing: true },
  'failing-picker': { isPickerFailing: true },
  'failing-share': { ...SAMPLE, isShareFailing: true },
  'newer-schema': { hasNewerSchema: true },
  'unknown-zones': { hasUnknownZones: true },
  'failing-render': { ...SAMPLE, isRenderFailing: true },
};
