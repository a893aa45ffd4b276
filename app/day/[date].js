import { DayView } from '../../components/reading/DayView';
import { RouteDay } from '../../components/reading/RouteDay';
import { StackScreen } from '../../components/shell/StackScreen';
import { SCREEN_TERMS } from '../../constants/screenTerms';

export default function DayScreen() {
  return (
    <StackScreen title="Reading" termKeys={SCREEN_TERMS.reading} skeletonLayout="dial">
      <RouteDay>{(day) => <DayView day={day} />}</RouteDay>
    </StackScreen>
  );
}
