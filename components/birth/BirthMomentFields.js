import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { MIN_BIRTH_DATE } from '../../engine/birth/limits';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToday } from '../../hooks/useStores';
import { SwitchRow } from '../ui/SwitchRow';
import { PickerField } from './PickerField';

/** Where the pickers open while their fields are empty. */
const INITIAL_PICKER_DATE = '1995-01-01';
const INITIAL_PICKER_TIME = '12:00';

export function BirthMomentFields({ draft, invalidFields, onChange }) {
  const { birthDate, birthTime, timeUnknown } = draft;
  const { formatDate, formatTime } = useDateFormat();
  const today = useToday();
  const isDateOutOfRange = birthDate !== null && invalidFields.includes('birthDate');

  return (
    <View>
      <View style={styles.fields}>
        <PickerField
          mode="date"
          label="Birth date"
          icon="calendar-clear-outline"
          value={birthDate ?? INITIAL_PICKER_DATE}
          valueText={birthDate && formatDate(birthDate, 'shortWithYear')}
          minimumDate={MIN_BIRTH_DATE}
          maximumDate={today}
          error={isDateOutOfRange ? 'Choose a date between 1900 and today.' : null}
          onChange={(value) => onChange({ birthDate: value })}
        />
        <PickerField
          mode="time"
          label="Birth time"
          icon="time-outline"
          value={birthTime ?? INITIAL_PICKER_TIME}
          valueText={timeUnknown ? 'Unknown' : birthTime && formatTime(birthTime)}
          disabled={timeUnknown}
          onChange={(value) => onChange({ birthTime: value })}
        />
      </View>
      <View style={styles.toggle}>
        <SwitchRow
          title="I don’t know my birth time"
          subtitle={
            timeUnknown
              ? 'Ownsky will use noon and leave out what needs the exact time.'
              : undefined
          }
          value={timeUnknown}
          onChange={(value) => onChange({ timeUnknown: value })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  toggle: { paddingHorizontal: SPACING.xs, marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
