import { COLORS } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServices } from '../../hooks/useServices';
import { useReminderStore } from '../../hooks/useStores';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { useDateTimePicker } from '../ui/DateTimePicker';
import { FieldMessage } from '../ui/FieldMessage';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { ReminderBanners } from './ReminderBanners';
import { SettingsGroup } from './SettingsGroup';

export function ReminderSettings() {
  const { systemSettings } = useServices();
  const { formatTime } = useDateFormat();
  const preferences = useReminderStore((state) => state.preferences);
  const pendingChanges = useReminderStore((state) => state.pendingChanges);
  const updatePreferences = useReminderStore((state) => state.updatePreferences);
  const openExactAlarmSettings = useReminderStore((state) => state.openExactAlarmSettings);
  const { dailyEnabled, dailyTime, skyAlerts } = { ...preferences, ...pendingChanges };
  const { openPicker, pickerElement, pickerError } = useDateTimePicker({
    mode: 'time',
    title: 'Reminder time',
    value: dailyTime,
    onChange: (time) => updatePreferences({ dailyTime: time }),
  });

  return (
    <SettingsGroup title="Reminders">
      <ReminderBanners />
      <ListCard>
        <SwitchRow
          leading={<Badge icon="notifications-outline" />}
          title="Daily reading"
          value={dailyEnabled}
          onChange={(value) => updatePreferences({ dailyEnabled: value, offerAnswered: true })}
        />
        <ListRow
          label={`Reminder time, ${formatTime(dailyTime)}`}
          leading={<Badge icon="time-outline" />}
          title="Time"
          trailing={
            <AppText variant="bodyStrong" color={COLORS.goldLight}>
              {formatTime(dailyTime)}
            </AppText>
          }
          onPress={openPicker}
        />
        <SwitchRow
          leading={<Badge icon="moon-outline" color={COLORS.violet} />}
          title="Sky alerts"
          subtitle="Retrogrades, new and full moons"
          value={skyAlerts}
          onChange={(value) => updatePreferences({ skyAlerts: value })}
        />
        {systemSettings.openExactAlarmSettings && (dailyEnabled || skyAlerts) && (
          <ListRow
            leading={<Badge icon="alarm-outline" color={COLORS.violet} />}
            title="Arriving late?"
            subtitle="Allow “Alarms & reminders” for Ownsky"
            onPress={openExactAlarmSettings}
          />
        )}
      </ListCard>
      <FieldMessage error={pickerError} />
      {pickerElement}
    </SettingsGroup>
  );
}
