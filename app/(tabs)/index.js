import { TodayView } from '../../components/reading/TodayView';
import { TabScreen } from '../../components/shell/TabScreen';
import { SCREEN_TERMS } from '../../constants/screenTerms';
import { useToday } from '../../hooks/useStores';

export default function TodayScreen() {
  const today = useToday();
  return (
    <TabScreen title="Today" termKeys={SCREEN_TERMS.reading} skeletonLayout="dial">
      <TodayView key={today} today={today} />
    </TabScreen>
  );
}
