import * as v from 'valibot';
import { findInconsistentSection } from './backupConsistency';
import { BACKUP_SCHEMA } from './backupSchema';

const FORMAT_NAME = 'ownsky-backup';
const FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 25;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export function serializeBackup({ userData, createdUtc }) {
  const header = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, createdUtc };
  return JSON.stringify({ ...header, ...userData });
}

/**
 * Validates the whole `text` of a backup file. Returns `{ backup }`, or `{ errorCode, detail }`
 * where `detail` is the path of an invalid field or the name of an inconsistent section.
 * `today` is the latest valid birth date.
 */
export function parseBackup(text, today) {
  // trim() also removes a byte-order mark.
  const json = text.trim();
  if (json === '') {
    return { errorCode: 'emptyFile' };
  }

  let content;
  try {
    content = JSON.parse(json);
  } catch {
    return { errorCode: json.includes(FORMAT_NAME) ? 'truncatedFile' : 'foreignFile' };
  }
  if (content?.format !== FORMAT_NAME) {
    return { errorCode: 'foreignFile' };
  }
  if (Number.isInteger(content.formatVersion) && content.formatVersion > FORMAT_VERSION) {
    return { errorCode: 'newerVersion' };
  }
  if (content.formatVersion !== FORMAT_VERSION) {
    return { errorCode: 'invalidField', detail: 'formatVersion' };
  }

  const { success, output, issues } = v.safeParse(BACKUP_SCHEMA, content, { abortEarly: true });
  if (!success) {
    return { errorCode: 'invalidField', detail: v.getDotPath(issues[0]) };
  }
  if (output.profile.birthDate > today) {
    return { errorCode: 'invalidField', detail: 'profile.birthDate' };
  }
  const section = findInconsistentSection(output);
  return section ? { errorCode: 'inconsistentFile', detail: section } : { backup: output };
}
