import { useLocalSearchParams } from 'expo-router';
import { JournalEditor } from '../../components/journal/JournalEditor';
import { BrokenLinkScreen } from '../../components/shell/BrokenLinkScreen';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { DeferredContent } from '../../components/ui/Skeleton';
import { isStorableDate } from '../../engine/backup/backupSchema';

export default function JournalEntryScreen() {
  const { date } = useLocalSearchParams();
  if (!isStorableDate(date)) {
    return <BrokenLinkScreen />;
  }
  return (
    <Screen>
      <StackHeader title="Journal" />
      <DeferredContent layout="form">
        <JournalEditor date={date} />
      </DeferredContent>
    </Screen>
  );
}
