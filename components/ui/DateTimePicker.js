import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useClockStore } from '../../hooks/useStores';
import { Button } from './Button';
import { Sheet } from './Sheet';

function SystemDialogPicker({ options, onConfirm, onCancel, onFailure }) {
  const { datePicker } = useServices();

  const handleResult = useEffectEvent((value) => (value === null ? onCancel() : onConfirm(value)));
  const openDialog = useEffectEvent(() => {
    datePicker.open(options).then((value) => handleResult(value), onFailure);
  });
  useEffect(() => openDialog(), []);

  return null;
}

function SheetPicker({ title, options, onConfirm, onCancel }) {
  const { datePicker } = useServices();
  const [value, setValue] = useState(options.value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <View style={styles.picker}>
        <datePicker.Picker {...options} value={value} onChange={setValue} />
      </View>
      <Button label="Done" onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

/**
 * Manages the system's date or time picker: a dialog on Android, and wheels in a sheet on iOS.
 * Values are 'YYYY-MM-DD' or 'HH:mm' strings. The caller renders `pickerElement`.
 */
export function useDateTimePicker({ title, onChange, ...pickerOptions }) {
  const { datePicker } = useServices();
  const uses24HourClock = useClockStore((state) => state.uses24HourClock);
  const [status, setStatus] = useState('closed');
  const Picker = datePicker.presentation === 'dialog' ? SystemDialogPicker : SheetPicker;

  function openPicker() {
    Keyboard.dismiss();
    setStatus('open');
  }

  function confirmValue(value) {
    setStatus('closed');
    onChange(value);
  }

  return {
    openPicker,
    pickerError: status === 'failed' ? 'The picker could not open. Try again.' : null,
    pickerElement: status === 'open' && (
      <Picker
        title={title}
        options={{ ...pickerOptions, uses24HourClock }}
        onConfirm={confirmValue}
        onCancel={() => setStatus('closed')}
        onFailure={() => setStatus('failed')}
      />
    ),
  };
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', paddingBottom: SPACING.md },
});
