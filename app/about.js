import { AboutView } from '../components/settings/AboutView';
import { StackScreen } from '../components/shell/StackScreen';
import { SCREEN_TERMS } from '../constants/screenTerms';

export default function AboutScreen() {
  return (
    <StackScreen title="About" termKeys={SCREEN_TERMS.about}>
      <AboutView />
    </StackScreen>
  );
}
