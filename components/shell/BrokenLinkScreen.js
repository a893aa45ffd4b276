import { useCloseScreen } from '../../hooks/useCloseScreen';
import { MessageScreen } from './MessageScreen';

export function BrokenLinkScreen() {
  const closeScreen = useCloseScreen();
  return (
    <MessageScreen
      title="This link leads nowhere"
      message="It may be incomplete, or made for another version of Ownsky."
      actionLabel="Go back"
      onAction={closeScreen}
    />
  );
}
