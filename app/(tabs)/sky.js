import { TabScreen } from '../../components/shell/TabScreen';
import { SkyView } from '../../components/sky/SkyView';
import { SCREEN_TERMS } from '../../constants/screenTerms';

export default function SkyScreen() {
  return (
    <TabScreen title="Sky" termKeys={SCREEN_TERMS.sky} skeletonLayout="dial">
      <SkyView />
    </TabScreen>
  );
}
