/**
 * The native pickers exchange instants. They run in UTC here, so that the device zone's DST gaps
 * and historical offsets cannot shift a 'YYYY-MM-DD' date or an 'HH:mm' time.
 */
import { utc } from '@date-fns/utc';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { Platform } from 'react-native';
import palette from '../constants/palette.json';
import { MIN_BIRTH_DATE } from '../engine/birth/limits';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Any date but 1970-01-01 would do: iOS treats timestamp 0 as an absent value. */
const TIME_REFERENCE_DATE = '2000-01-01';

/** `minimumDate` has a default because Android otherwise stops at 1970. */
function getNativeProps({ mode, value, minimumDate = MIN_BIRTH_DATE, maximumDate }) {
  const commonProps = { mode, timeZoneName: 'UTC' };
  if (mode === 'time') {
    return { ...commonProps, value: new Date(`${TIME_REFERENCE_DATE}T${value}:00Z`) };
  }
  return {
    ...commonProps,
    value: new Date(`${value}T12:00:00Z`),
    minimumDate: new Date(`${minimumDate}T00:00:00Z`),
    maximumDate: maximumDate ? new Date(`${maximumDate}T23:59:59Z`) : undefined,
  };
}

function formatSelection(mode, selection) {
  return lightFormat(utc(selection), VALUE_FORMATS[mode]);
}

/** Resolves to the selected date or time, or to null when the dialog is dismissed. */
function openDialog(options) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...getNativeProps(options),
      is24Hour: options.uses24HourClock,
      startOnYearSelection: options.mode === 'date',
      onValueChange: (_event, selection) => resolve(formatSelection(options.mode, selection)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** The iOS wheels take the 12- or 24-hour format from the system, not from `uses24HourClock`. */
function InlinePicker({ onChange, ...options }) {
  return (
    <DateTimePicker
      {...getNativeProps(options)}
      display="spinner"
      themeVariant="dark"
      textColor={palette.text}
      onValueChange={(_event, selection) => onChange(formatSelection(options.mode, selection))}
    />
  );
}

export function createDatePicker() {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', open: openDialog }
    : { presentation: 'inline', Picker: InlinePicker };
}
