import { RouteDay } from '../../components/reading/RouteDay';
import { ShareView } from '../../components/share/ShareView';
import { StackScreen } from '../../components/shell/StackScreen';

export default function ShareScreen() {
  return (
    <StackScreen title="Share">
      <RouteDay>{(day) => <ShareView reading={day.reading} />}</RouteDay>
    </StackScreen>
  );
}
