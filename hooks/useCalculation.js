import { useDeferredValue, useMemo, useState } from 'react';

function attemptCalculation(calculate) {
  try {
    return { value: calculate(), hasFailed: false };
  } catch {
    return { value: null, hasFailed: true };
  }
}

/**
 * Runs `calculate`, which the caller memoizes, and returns `{ value, hasFailed, retry }`. When
 * `calculate` changes, the previous result stays until a background render has replaced it.
 */
export function useCalculation(calculate) {
  const currentCalculate = useDeferredValue(calculate);
  const firstResult = useMemo(() => attemptCalculation(currentCalculate), [currentCalculate]);
  const [lastRetry, setLastRetry] = useState(null);

  const result = lastRetry?.firstResult === firstResult ? lastRetry.result : firstResult;
  const retry = () => setLastRetry({ firstResult, result: attemptCalculation(currentCalculate) });
  return { ...result, retry };
}
