import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { isEmptyEntry } from '../../engine/journal/entries';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useJournalEntry } from '../../hooks/useJournalEntry';
import { useJournalStore } from '../../hooks/useStores';
import { Overline, Title } from '../ui/AppText';
import { Button, TextButton } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormContent } from '../ui/Screen';
import { JournalSaveBanner } from './JournalSaveBanner';
import { MoodPicker } from './MoodPicker';
import { NoteField } from './NoteField';

export function JournalEditor({ date }) {
  const { formatNearbyDate } = useDateFormat();
  const entry = useJournalEntry(date);
  const editEntry = useJournalStore((state) => state.editEntry);
  const deleteEntry = useJournalStore((state) => state.deleteEntry);
  const saveDrafts = useJournalStore((state) => state.saveDrafts);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const closeScreen = useCloseScreen();

  // Leaving the screen saves without waiting for the autosave delay.
  useEffect(() => saveDrafts, [saveDrafts]);

  function finishEditing() {
    if (saveDrafts()) {
      closeScreen();
    }
  }

  function confirmDelete() {
    setIsConfirmingDelete(false);
    if (deleteEntry(date)) {
      closeScreen();
    }
  }

  return (
    <>
      <FormContent>
        <View>
          <Overline>{formatNearbyDate(date, 'full')}</Overline>
          <Title>How did the day feel?</Title>
        </View>
        <MoodPicker value={entry.mood} onChange={(mood) => editEntry({ ...entry, mood })} />
        <JournalSaveBanner />
        <NoteField value={entry.note} onChangeText={(note) => editEntry({ ...entry, note })} />
        <Button label="Done" onPress={finishEditing} />
        {!isEmptyEntry(entry) && (
          <TextButton
            label="Delete entry"
            color={COLORS.rose}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </FormContent>
      {isConfirmingDelete && (
        <ConfirmDialog
          icon="trash-outline"
          title="Delete this entry?"
          message="Your note and how the day felt will be removed. The day’s reading stays."
          confirmLabel="Delete"
          isDestructive
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
