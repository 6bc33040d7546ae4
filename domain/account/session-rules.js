import { DAY_MS, HOUR_MS, MINUTE_MS } from '../dates.js';

export const IDLE_LIMIT_MS = 10 * MINUTE_MS;
export const SESSION_LIFETIME_MS = 12 * HOUR_MS;
export const FRESH_PASSWORD_MS = 5 * MINUTE_MS;
export const BIOMETRICS_LIFETIME_MS = 30 * DAY_MS;

export const MAX_FAILED_SIGN_INS = 5;
export const LOCK_MS = 30 * MINUTE_MS;

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = 3 * MINUTE_MS;
export const MAX_CODE_TRIES = 5;
/** How long a passed identity check may wait for the one step that it allows. */
export const IDENTITY_PROOF_MS = 10 * MINUTE_MS;

// Phones correct their clocks by a second or two, which must not lock anyone out.
const CLOCK_CORRECTION_MS = 5000;

/** True after ten minutes without input, and when the clock was set back, which hides how long it has been. */
export const hasIdledOut = (idleMs) => !(idleMs >= -CLOCK_CORRECTION_MS && idleMs < IDLE_LIMIT_MS);
