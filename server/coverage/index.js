import { householdRoutes } from './household-routes.js';
import { personRoutes } from './person-routes.js';
import { policyRoutes } from './policy-routes.js';
import { reportRoutes } from './report-routes.js';

export { home } from './home.js';
export { settings } from './settings.js';
export { jobs } from './tokens.js';
export { onConsentGiven, onConsentWithdrawn } from './withdrawal.js';

export function routes(app, ctx) {
	personRoutes(app, ctx);
	householdRoutes(app, ctx);
	policyRoutes(app, ctx);
	reportRoutes(app, ctx);
}
