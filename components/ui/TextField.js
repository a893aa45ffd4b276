import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { COLORS } from '../../constants/theme';
import { FieldMessage } from './FieldMessage';
import { fieldStyles, TEXT_INPUT_PROPS } from './fieldStyles';

export function TextField({ label, error, hint, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View
        style={[fieldStyles.frame, isFocused && fieldStyles.focused, error && fieldStyles.invalid]}
      >
        <TextInput
          {...TEXT_INPUT_PROPS}
          label={label}
          aria-label={label}
          error={Boolean(error)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          underlineStyle={styles.underline}
          {...inputProps}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: COLORS.transparent },
  underline: { display: 'none' },
});
