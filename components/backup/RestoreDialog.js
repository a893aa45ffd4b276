import { useDateFormat } from '../../hooks/useDateFormat';
import { useHasProfile, useUserDataStore } from '../../hooks/useStores';
import { formatBirthSummary } from '../../utils/birthFormat';
import { formatCount } from '../../utils/textFormat';
import { ListCard } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';

/** Shows what a picked backup file holds, and asks before restoring it. */
export function RestoreDialog() {
  const dateFormat = useDateFormat();
  const hasProfile = useHasProfile();
  const backup = useUserDataStore((state) => state.pickedBackup);
  const restorePickedBackup = useUserDataStore((state) => state.restorePickedBackup);
  const discardPickedBackup = useUserDataStore((state) => state.discardPickedBackup);
  if (backup === null) {
    return null;
  }

  const { createdUtc, profile, readings, journal } = backup;
  const savedDate = dateFormat.formatDate(dateFormat.getInstantDate(createdUtc), 'shortWithYear');
  return (
    <ConfirmDialog
      icon="download-outline"
      title={hasProfile ? 'Replace your data?' : 'Restore this backup?'}
      message={
        hasProfile
          ? 'The birth data, readings, journal and settings on this phone will be replaced with these. This cannot be undone.'
          : 'Ownsky will continue from where this file left off.'
      }
      confirmLabel={hasProfile ? 'Replace my data' : 'Restore'}
      isDestructive={hasProfile}
      onConfirm={restorePickedBackup}
      onCancel={discardPickedBackup}
    >
      <ListCard>
        <ListRow
          title={profile.label ?? 'Birth data'}
          subtitle={formatBirthSummary(profile, dateFormat)}
        />
        <ListRow
          title={`${formatCount(readings.length, 'reading')}, ${formatCount(journal.length, 'journal entry', 'journal entries')}`}
          subtitle={`Saved ${savedDate}`}
        />
      </ListCard>
    </ConfirmDialog>
  );
}
