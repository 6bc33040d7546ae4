import { findClippedText, findUntranslated } from './checks.js';
import { expect, test } from './fixtures.js';

const isDeferredPart = (url) => url.pathname.includes('/deferred-');

test('a link survives the sign-in, and the tabs keep their names, place and history', async ({
	app,
	page,
}) => {
	await app.open('/contracts');
	await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sign in');
	await app.signIn('demo');
	await expect(page.getByRole('heading', { level: 1 })).toHaveText('Contracts');
	await app.tap('Back');
	await app.tab('Claims');
	await expect(page).toHaveTitle('Claims · Insurance Claims');
	await page.goBack();
	await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');

	await app.open('/coverage/death');
	await app.tab('Coverage');
	await expect(page.getByRole('heading', { level: 1 })).toHaveText('Coverage');
	await expect(page.getByRole('tab')).toHaveText(['Home', 'Coverage', 'Claims', 'Health', 'More']);

	await page.setViewportSize({ width: 1400, height: 900 });
	await expect.poll(() => app.screen.boundingBox()).toMatchObject({ x: 420, width: 560 });
});

test('Home works without the rest of the app, and a failed download of it can be retried', async ({
	app,
	page,
}) => {
	await app.open('/', { as: 'demo' });
	await page.route(isDeferredPart, (route) => route.abort());
	await app.open('/');
	await expect(app.screen.getByText('든든 종신보험').first()).toBeVisible();
	expect(await findUntranslated(page)).toEqual([]);
	// A second script in the page would be code that two import() calls share.
	await expect(page.locator('script[defer]')).toHaveCount(1);

	await app.tab('Claims');
	await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
	await page.unroute(isDeferredPart);
	await app.tap('Try again');
	await expect(page.getByRole('heading', { name: 'Claims', level: 1 })).toBeVisible();
});

test('the checks that other tests rely on do find clipped and untranslated text', async ({ page }) => {
	await page.setContent(`
		<p style="width: 200px; background: #eee">fits well</p>
		<p style="width: 40px; background: #eee">unbreakable</p>
		<p style="width: 40px; height: 20px; overflow: hidden">cut off down there</p>
		<p style="width: 40px; overflow-wrap: anywhere">₩1,234,567</p>
		<p>claims.title</p><p>Hello {{name}}</p>`);
	expect(await findClippedText(page)).toEqual(['unbreakable', 'cut off down there', '₩1,234,567']);
	expect(await findUntranslated(page)).toEqual(['claims.title', '{{name}}']);
});
