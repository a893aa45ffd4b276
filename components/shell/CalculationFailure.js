import { RetryBanner } from '../ui/Banner';
import { StateMessage } from '../ui/StateMessage';

const TITLE = "Could not compute today's sky";

export function CalculationFailure({ onRetry }) {
  return (
    <StateMessage
      title={TITLE}
      message="Nothing was saved, and your chart and past readings are safe."
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}

/** For a screen whose other parts can still be shown. */
export function CalculationFailureBanner({ onRetry }) {
  return <RetryBanner message={TITLE} onRetry={onRetry} />;
}
