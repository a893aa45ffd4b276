import { Platform, TextInput } from 'react-native';

function FakeWheels({ value, onChange }) {
  return <TextInput aria-label="Picker wheels" value={value} onChangeText={onChange} />;
}

/** The current platform's picker. On Android, `resolveDialog(value)` answers the open dialog. */
export function createFakeDatePicker() {
  if (Platform.OS === 'ios') {
    return { presentation: 'inline', Picker: FakeWheels };
  }
  const datePicker = {
    presentation: 'dialog',
    resolveDialog: null,
    open: () =>
      new Promise((resolve) => {
        datePicker.resolveDialog = resolve;
      }),
  };
  return datePicker;
}
