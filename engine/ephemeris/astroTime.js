import { DeltaT_JplHorizons, MakeTime, SetDeltaTFunction } from 'astronomy-engine';

// The default model extrapolates ΔT (TT − UT) to 75 s by 2026, but the observed value has stayed
// near 69 s since 2017. This model holds it at 70 s from then on.
SetDeltaTFunction(DeltaT_JplHorizons);

/** Returns astronomy-engine's time object for the Unix time `timeMs`, taking UTC as UT1. */
export function createAstroTime(timeMs) {
  return MakeTime(new Date(timeMs));
}
