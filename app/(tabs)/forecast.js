import { ForecastView } from '../../components/forecast/ForecastView';
import { TabScreen } from '../../components/shell/TabScreen';
import { SCREEN_TERMS } from '../../constants/screenTerms';

export default function ForecastScreen() {
  return (
    <TabScreen title="Forecast" termKeys={SCREEN_TERMS.forecast}>
      <ForecastView />
    </TabScreen>
  );
}
