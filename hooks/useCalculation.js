import { useMemo, useState } from 'react';

/**
 * Runs `calculate` during render and returns `{ value, hasFailed, retry }`. It runs again when
 * `calculate`, which the caller memoizes, changes, and on `retry`.
 */
export function useCalculation(calculate) {
  const [attemptCount, setAttemptCount] = useState(1);

  return useMemo(() => {
    const retry = () => setAttemptCount(attemptCount + 1);
    try {
      return { value: calculate(), hasFailed: false, retry };
    } catch {
      return { value: null, hasFailed: true, retry };
    }
  }, [calculate, attemptCount]);
}
