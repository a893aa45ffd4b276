import { useServices } from '../../hooks/useServices';
import { useReminderStore } from '../../hooks/useStores';
import { Banner, RetryBanner } from '../ui/Banner';

/** Explains why reminders are not scheduled. When nothing is wrong, it shows `children`. */
export function ReminderBanners({ children }) {
  const { systemSettings } = useServices();
  const isPermissionDenied = useReminderStore((state) => state.preferences.permissionDenied);
  const hasUpdateFailed = useReminderStore((state) => state.hasUpdateFailed);
  const renewNotifications = useReminderStore((state) => state.renewNotifications);

  if (hasUpdateFailed) {
    return <RetryBanner message="Could not update your reminders." onRetry={renewNotifications} />;
  }
  if (isPermissionDenied) {
    return (
      <Banner
        variant="error"
        icon="notifications-off-outline"
        title="Notifications are not allowed"
        message="Allow them for Ownsky in system settings, then turn the reminder on again."
        actions={[{ label: 'Open system settings', onPress: systemSettings.openAppSettings }]}
      />
    );
  }
  return children;
}
