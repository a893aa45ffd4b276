import { useState } from 'react';
import { COLORS } from '../../constants/theme';
import { useUserDataStore } from '../../hooks/useStores';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';
import { AppLockBanner, AppLockRow } from './AppLockRow';
import { SettingsGroup } from './SettingsGroup';

const BACKUP_DIALOG = {
  icon: 'share-outline',
  title: 'Save a backup file?',
  message:
    'The file holds your birth data, readings and journal notes, unencrypted. It goes only where you send it, so choose somewhere private.',
  confirmLabel: 'Choose where',
};

const DELETE_DIALOG = {
  icon: 'trash-outline',
  title: 'Delete all data?',
  message:
    'Your birth data, readings, journal and reminders will be removed from this phone. There is no other copy, unless you saved a backup file.',
  confirmLabel: 'Delete everything',
  isDestructive: true,
};

export function DataSettings() {
  const shareBackup = useUserDataStore((state) => state.shareBackup);
  const pickBackup = useUserDataStore((state) => state.pickBackup);
  const deleteAllData = useUserDataStore((state) => state.deleteAllData);
  const [request, setRequest] = useState(null);

  function confirmRequest() {
    setRequest(null);
    request.runOperation();
  }

  return (
    <SettingsGroup title="Your data">
      <AppLockBanner />
      <ListCard>
        <AppLockRow />
        <ListRow
          leading={<Badge icon="share-outline" color={COLORS.teal} />}
          title="Save a backup file"
          onPress={() => setRequest({ dialog: BACKUP_DIALOG, runOperation: shareBackup })}
        />
        <ListRow
          leading={<Badge icon="download-outline" color={COLORS.teal} />}
          title="Restore from a file"
          onPress={pickBackup}
        />
        <ListRow
          leading={<Badge icon="trash-outline" color={COLORS.rose} />}
          title="Delete all data"
          titleColor={COLORS.rose}
          trailing={null}
          onPress={() => setRequest({ dialog: DELETE_DIALOG, runOperation: deleteAllData })}
        />
      </ListCard>
      {request && (
        <ConfirmDialog
          {...request.dialog}
          onConfirm={confirmRequest}
          onCancel={() => setRequest(null)}
        />
      )}
    </SettingsGroup>
  );
}
