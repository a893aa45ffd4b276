import { Screen, ScrollContent } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

/** A whole screen that holds one state message. */
export function MessageScreen(messageProps) {
  return (
    <Screen>
      <ScrollContent>
        <StateMessage {...messageProps} />
      </ScrollContent>
    </Screen>
  );
}
