import { DAY_MS, MINUTE_MS } from '../dates.js';

export const IDLE_LIMIT_MS = 10 * MINUTE_MS;
export const BIOMETRICS_LIFETIME_MS = 30 * DAY_MS;

// Phones correct their clocks by a second or two, which must not lock anyone out.
const CLOCK_CORRECTION_MS = 5000;

/** True after ten minutes without input, and when the clock was set back, which hides how long it has been. */
export const hasIdledOut = (idleMs) => !(idleMs >= -CLOCK_CORRECTION_MS && idleMs < IDLE_LIMIT_MS);
