import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { IconButton } from './Button';
import { fieldStyles, TEXT_INPUT_PROPS } from './fieldStyles';
import { Icon } from './Icon';
import { Row } from './Row';

const MAX_QUERY_LENGTH = 120;

export function SearchField({ label, value, onChangeText, onFocus }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <Row style={[fieldStyles.frame, isFocused && fieldStyles.focused, styles.frame]}>
      <Icon name="search-outline" />
      <TextInput
        {...TEXT_INPUT_PROPS}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={[fieldStyles.text, styles.input]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.button },
});
