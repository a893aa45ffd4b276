import { startTransition, useEffect, useState } from 'react';

const BATCH_SIZE = 4;

/**
 * Returns the first `initialCount` of `items` on the first render, and one more batch on each
 * background render after it, so that the top of a long screen does not wait for the rest.
 */
export function useIncrementalList(items, initialCount) {
  const [itemCount, setItemCount] = useState(initialCount);

  useEffect(() => {
    if (itemCount < items.length) {
      startTransition(() => setItemCount(itemCount + BATCH_SIZE));
    }
  }, [itemCount, items.length]);

  return items.slice(0, itemCount);
}
