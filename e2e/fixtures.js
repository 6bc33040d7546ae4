import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../server/testing/start.js';
import { createApp } from './app.js';

export { expect };
export { PHONE, SMALL_PHONE } from './chromium.js';

// The browser itself logs each refusal and each call made offline. Those are not faults of the page.
const NETWORK_NOTICE = /^Failed to load resource: (net::|.* status of 4\d\d)|^WebSocket connection to/;

export const test = base.extend({
	/** For `test.use({ serverOptions })`: `startTestServer`'s options. */
	serverOptions: [{}, { option: true }],

	/** A fresh server for each test, on the real clock unless told otherwise. */
	async server({ serverOptions }, use) {
		const server = await startTestServer({ now: Date.now(), running: true, ...serverOptions });
		await use(server);
		await server.close();
	},

	/** Console errors so far. They fail the test, unless it empties this list. */
	async consoleErrors({ context }, use) {
		const errors = [];
		context.on('weberror', (failure) => errors.push(failure.error().stack));
		context.on('console', (message) => {
			if (message.type() === 'error' && !NETWORK_NOTICE.test(message.text())) errors.push(message.text());
		});
		await use(errors);
		expect(errors, 'console errors').toEqual([]);
	},

	async app({ server, page, consoleErrors: _watched }, use) {
		await use(createApp(page, server.url));
	},
});
