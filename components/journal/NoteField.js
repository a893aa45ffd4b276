import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { MAX_NOTE_LENGTH } from '../../engine/journal/entries';
import { FieldMessage } from '../ui/FieldMessage';
import { fieldStyles, TEXT_INPUT_PROPS } from '../ui/fieldStyles';

/** The field scrolls inside this share of the window, so that all of it fits above the keyboard. */
const HEIGHT_RATIO = 0.3;

export function NoteField({ value, onChangeText }) {
  const { height } = useWindowDimensions();
  const isFull = value.length >= MAX_NOTE_LENGTH;
  return (
    <View>
      <TextInput
        {...TEXT_INPUT_PROPS}
        aria-label="Note"
        placeholder="What happened? What did you notice?"
        value={value}
        onChangeText={onChangeText}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        style={[
          fieldStyles.frame,
          fieldStyles.text,
          styles.input,
          { height: height * HEIGHT_RATIO },
        ]}
      />
      <FieldMessage
        error={isFull ? `This note is full. It holds ${MAX_NOTE_LENGTH} characters.` : null}
        hint={`Saves as you type · ${value.length} of ${MAX_NOTE_LENGTH}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A multiline input on iOS ignores `padding` at the top.
  input: { padding: SPACING.lg, paddingTop: SPACING.lg, lineHeight: 23, textAlignVertical: 'top' },
});
