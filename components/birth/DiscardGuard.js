import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** While `isActive`, asks before the Back button, Android Back or the iOS swipe leaves the form. */
export function DiscardGuard({ isActive }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <ConfirmDialog
        icon="create-outline"
        title="Leave without saving?"
        message="What you entered here will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={leaveScreen}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
