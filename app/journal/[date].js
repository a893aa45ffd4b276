import { useLocalSearchParams } from 'expo-router';
import { JournalEditor } from '../../components/journal/JournalEditor';
import { BrokenLinkScreen } from '../../components/shell/BrokenLinkScreen';
import { isValidDate } from '../../engine/time/calendar';

export default function JournalEntryScreen() {
  const { date } = useLocalSearchParams();
  return isValidDate(date) ? <JournalEditor date={date} /> : <BrokenLinkScreen />;
}
