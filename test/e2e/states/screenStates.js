import { EPHEMERIS_FAILURE_STATES } from './ephemerisFailureStates';
import { ONBOARDING_STATES } from './onboardingStates';
import { SETTINGS_STATES } from './settingsStates';
import { TAB_STATES } from './tabStates';

/** Every screen, dialog and state, as `[name, options for enterState]`. */
export const SCREEN_STATES = Object.entries({
  ...ONBOARDING_STATES,
  ...TAB_STATES,
  ...EPHEMERIS_FAILURE_STATES,
  ...SETTINGS_STATES,
});
