import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';
import { ScalePressable } from '../effects/ScalePressable';
import { AppText, Caption } from '../ui/AppText';
import { useDateTimePicker } from '../ui/DateTimePicker';
import { FieldMessage } from '../ui/FieldMessage';
import { fieldStyles } from '../ui/fieldStyles';
import { Icon } from '../ui/Icon';
import { RowFill } from '../ui/Row';

/** A form field that opens the system's date or time picker. */
export function PickerField({ label, icon, valueText, error, disabled, ...pickerOptions }) {
  const { isCompact } = useContentLayout();
  const { openPicker, pickerElement, pickerError } = useDateTimePicker({
    title: label,
    ...pickerOptions,
  });
  const shownError = pickerError ?? error;

  return (
    <View style={styles.container}>
      <ScalePressable
        label={`${label}, ${valueText ?? 'not chosen'}`}
        disabled={disabled}
        onPress={openPicker}
        style={[fieldStyles.frame, shownError && fieldStyles.invalid, styles.field]}
      >
        <RowFill gap={0}>
          <Caption style={styles.label}>{label}</Caption>
          <AppText
            color={valueText && !disabled ? COLORS.text : COLORS.textMuted}
            style={styles.value}
          >
            {valueText ?? 'Choose'}
          </AppText>
        </RowFill>
        {!disabled && !isCompact && <Icon name={icon} size={19} />}
      </ScalePressable>
      <FieldMessage error={shownError} />
      {pickerElement}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  // The sizes of the label and value of Paper's text input.
  label: { fontSize: 12 },
  value: { fontSize: 16 },
});
