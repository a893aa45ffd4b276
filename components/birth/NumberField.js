import { Platform } from 'react-native';
import { TextField } from '../ui/TextField';

// The decimal keypads lack the minus sign on iOS, and the colon and letters on Android.
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

const MAX_NUMBER_LENGTH = 40;

/** A field for a typed number. It echoes `parsed.value`, or explains `parsed.errorCode`. */
export function NumberField({ parsed, errorMessages, formatValue, emptyHint, ...fieldProps }) {
  return (
    <TextField
      error={errorMessages[parsed.errorCode]}
      hint={parsed.value === undefined ? emptyHint : formatValue(parsed.value)}
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={MAX_NUMBER_LENGTH}
      {...fieldProps}
    />
  );
}
