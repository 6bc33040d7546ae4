import * as account from './account/index.js';
import * as certificates from './certificates/index.js';
import * as chat from './chat/index.js';
import * as claims from './claims/index.js';
import * as consents from './consents/index.js';
import * as consultation from './consultation/index.js';
import * as contracts from './contracts/index.js';
import * as core from './core/index.js';
import * as coverage from './coverage/index.js';
import * as happyCall from './happy-call/index.js';
import * as health from './health/index.js';
import * as home from './home/index.js';
import * as loans from './loans/index.js';
import * as media from './media/index.js';
import * as notifications from './notifications/index.js';
import * as premiums from './premiums/index.js';
import * as staff from './staff/index.js';

/**
 * Each area may export:
 * - `routes(app, ctx)` under /api, and `staffRoutes(app, ctx)` under /api/staff
 * - `jobs`, by name; `sockets(socket, ctx)`; `home`, its section of Home
 * - `onConsentGiven(ctx, tx, consent)` and `onConsentWithdrawn(ctx, tx, consent)`
 * - `settings`, zod fields by variable name; `prepare(ctx)`, which runs at each start before any request
 */
export const areas = {
	core,
	staff,
	account,
	consents,
	media,
	notifications,
	home,
	contracts,
	coverage,
	consultation,
	chat,
	health,
	claims,
	premiums,
	loans,
	certificates,
	happyCall,
};
