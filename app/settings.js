import { SettingsView } from '../components/settings/SettingsView';
import { StackScreen } from '../components/shell/StackScreen';
import { SCREEN_TERMS } from '../constants/screenTerms';

export default function SettingsScreen() {
  return (
    <StackScreen title="Settings" termKeys={SCREEN_TERMS.settings}>
      <SettingsView />
    </StackScreen>
  );
}
