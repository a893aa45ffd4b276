import { useJournalStore } from '../../hooks/useStores';
import { RetryBanner } from '../ui/Banner';

/** Shown while a journal change could not be written. */
export function JournalSaveBanner() {
  const hasSaveFailed = useJournalStore((state) => state.hasSaveFailed);
  const saveDrafts = useJournalStore((state) => state.saveDrafts);
  return (
    hasSaveFailed && (
      <RetryBanner
        title="Could not save your journal"
        message="Your change is kept while Ownsky stays open. Check that your phone has free space."
        onRetry={saveDrafts}
      />
    )
  );
}
