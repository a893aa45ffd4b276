import { COLORS } from '../../constants/theme';
import { useLockStore } from '../../hooks/useStores';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { SwitchRow } from '../ui/SwitchRow';

const MESSAGES_BY_RESULT = {
  unavailable: 'App lock needs a passcode. Set one in your phone’s settings.',
  failed: 'Your phone could not confirm that it’s you, so app lock stays off.',
  saveFailed: 'Could not change app lock. Try again.',
};

export function AppLockBanner() {
  const message = useLockStore((state) => MESSAGES_BY_RESULT[state.lastResult]);
  return message ? <Banner variant="error" icon="lock-open-outline" message={message} /> : null;
}

export function AppLockRow() {
  const isEnabled = useLockStore((state) => state.isEnabled || state.isAuthenticating);
  const setLockEnabled = useLockStore((state) => state.setLockEnabled);
  return (
    <SwitchRow
      leading={<Badge icon="lock-closed-outline" color={COLORS.teal} />}
      title="App lock"
      subtitle="Face, fingerprint or passcode"
      value={isEnabled}
      onChange={setLockEnabled}
    />
  );
}
