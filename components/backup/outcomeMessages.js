import { MAX_BACKUP_MEGABYTES } from '../../engine/backup/backupFile';

const FREE_SPACE_ADVICE = 'Check that your phone has free space, then try again.';

const SECTION_NAMES = {
  profile: 'birth data',
  charts: 'charts',
  readings: 'readings',
  journal: 'journal entries',
  preferences: 'settings',
};

const getSectionName = (path) => SECTION_NAMES[path.split('.')[0]] ?? 'header';

const describeRefusal = (title, cause) => ({ title, message: `${cause} Nothing was changed.` });

/** Dialog props by the code of a user data operation's outcome. Each takes the outcome's detail. */
export const OUTCOME_MESSAGES = {
  restored: () => ({
    icon: 'checkmark-circle-outline',
    title: 'Backup restored',
    message: 'Your chart, readings and journal are on this phone.',
  }),
  backupFailed: () => ({ title: 'Could not save the backup file', message: FREE_SPACE_ADVICE }),
  backupTooLarge: () => ({
    title: 'Too much for one backup file',
    message: `Your data is over ${MAX_BACKUP_MEGABYTES} MB, the most that can be restored. Shorten or delete some journal entries first.`,
  }),
  deleteFailed: () => describeRefusal('Could not delete your data', FREE_SPACE_ADVICE),
  restoreFailed: () => describeRefusal('Could not restore the backup', FREE_SPACE_ADVICE),
  pickFailed: () =>
    describeRefusal(
      'Could not read that file',
      'Download the original backup to this phone, then choose it again.',
    ),
  fileTooLarge: () =>
    describeRefusal(
      'That file is too large',
      `An Ownsky backup is at most ${MAX_BACKUP_MEGABYTES} MB.`,
    ),
  emptyFile: () => describeRefusal('That file is empty', 'It may not have finished downloading.'),
  truncatedFile: () =>
    describeRefusal('That backup is cut off or damaged', 'Copy it again, or save a new one.'),
  foreignFile: () =>
    describeRefusal(
      'That is not an Ownsky backup',
      'Choose the original file, whose name starts with “ownsky-backup”.',
    ),
  newerVersion: () =>
    describeRefusal('That backup is from a newer Ownsky', 'Update the app, then try again.'),
  invalidField: (path) =>
    describeRefusal(
      'That backup is damaged',
      `A value in its ${getSectionName(path)} is missing or invalid (${path}).`,
    ),
  inconsistentFile: (section) =>
    describeRefusal(
      'That backup contradicts itself',
      `Its ${getSectionName(section)} do not match the rest of the file.`,
    ),
};
