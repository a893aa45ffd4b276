import { useState } from 'react';
import { COLORS } from '../../constants/theme';
import { TextButton } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { OverlayHost } from '../ui/Overlay';
import { MessageScreen } from './MessageScreen';

const TEXT_BY_FAILURE = {
  openFailed: {
    title: 'Could not open your data',
    message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
  newerSchema: {
    title: 'Ownsky needs an update',
    message: 'Your data was saved by a newer version. Update the app and it will all be here.',
  },
  resetFailed: {
    title: 'Could not erase your data',
    message: 'Restart your phone, then try again.',
  },
};

export function LaunchFailureScreen({ failure, onRetry, onReset }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset() {
    setIsConfirming(false);
    onReset();
  }

  return (
    <OverlayHost>
      <MessageScreen {...TEXT_BY_FAILURE[failure]} actionLabel="Retry" onAction={onRetry}>
        <TextButton
          label="Erase and start over"
          color={COLORS.rose}
          onPress={() => setIsConfirming(true)}
        />
      </MessageScreen>
      {isConfirming && (
        <ConfirmDialog
          icon="trash-outline"
          title="Erase everything?"
          message="Your birth data, readings and journal will be removed from this phone. Only a backup file can bring them back."
          confirmLabel="Erase everything"
          isDestructive
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </OverlayHost>
  );
}
