import { JournalList } from '../../components/journal/JournalList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { DeferredContent } from '../../components/ui/Skeleton';

export default function JournalScreen() {
  return (
    <Screen>
      <StackHeader title="Journal" />
      <DeferredContent>
        <JournalList />
      </DeferredContent>
    </Screen>
  );
}
