import { HistoryList } from '../../components/history/HistoryList';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { DeferredContent } from '../../components/ui/Skeleton';
import { SCREEN_TERMS } from '../../constants/screenTerms';

export default function HistoryScreen() {
  return (
    <Screen>
      <TabHeader title="History" termKeys={SCREEN_TERMS.history} />
      <DeferredContent>
        <HistoryList />
      </DeferredContent>
    </Screen>
  );
}
