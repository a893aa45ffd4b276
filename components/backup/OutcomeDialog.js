import { useUserDataStore } from '../../hooks/useStores';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { OUTCOME_MESSAGES } from './outcomeMessages';

/** Reports how the latest backup, restore or deletion ended. */
export function OutcomeDialog() {
  const outcome = useUserDataStore((state) => state.outcome);
  const dismissOutcome = useUserDataStore((state) => state.dismissOutcome);
  return (
    outcome && (
      <ConfirmDialog
        icon="alert-circle-outline"
        {...OUTCOME_MESSAGES[outcome.code](outcome.detail)}
        confirmLabel="OK"
        cancelLabel={null}
        onConfirm={dismissOutcome}
        onCancel={dismissOutcome}
      />
    )
  );
}
