import * as aggregator from './aggregator.js';
import * as bank from './bank.js';
import * as email from './email.js';
import * as identity from './identity.js';

/** Each exports `settings` (zod fields by variable name) and `connect(settings)`, which returns its client. */
export const gateways = { aggregator, bank, email, identity };
