/** The kinds that a customer can switch off. `service` (a booking, a reply, a security change) has no switch. */
export const OPTIONAL_KINDS = ['claims', 'payments', 'marketing'];

/** Whether a notification of this kind may interrupt the customer. */
export const isKindOn = (notifyPrefs, kind) => notifyPrefs[kind] ?? true;
