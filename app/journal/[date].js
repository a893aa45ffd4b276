import { useLocalSearchParams } from 'expo-router';
import { JournalEditor } from '../../components/journal/JournalEditor';
import { BrokenLinkScreen } from '../../components/shell/BrokenLinkScreen';
import { isStorableDate } from '../../engine/backup/backupSchema';

export default function JournalEntryScreen() {
  const { date } = useLocalSearchParams();
  return isStorableDate(date) ? <JournalEditor date={date} /> : <BrokenLinkScreen />;
}
