import { readdir } from 'node:fs/promises';
import { SERVICES } from '../domain/home/services.js';
import { makeDemoBusy } from './busy-customer.js';
import { findClippedText } from './checks.js';
import { expect, SMALL_PHONE, test } from './fixtures.js';

const SIGNED_OUT_PATHS = ['/login', '/sign-up', '/reset-password'];
// Between them, these cover both languages and both themes.
const LOOKS = [
	{ language: 'en', theme: 'dark' },
	{ language: 'ko', theme: 'light' },
];
// axe judges contrast only where it can see, so it gets a window tall enough for a whole screen.
const TALL = { ...SMALL_PHONE, height: 2400 };
const DEAD_END = /Page not found|We could not load|Something went wrong|찾을 수 없|불러오지 못|문제가 발생/;

function signedInPaths({
	contract,
	paidClaim,
	waitingClaim,
	draft,
	report,
	policy,
	consultation,
	application,
	programme,
}) {
	const takesContract = ['/premiums', '/loans', '/payment-change', '/certificates'];
	return [
		'/',
		'/more',
		'/more/settings',
		...SERVICES.map(({ path }) =>
			takesContract.includes(path) ? `${path}?contractId=${contract.id}` : path,
		),
		'/search',
		`/contracts/${contract.id}`,
		`/claims/${paidClaim.id}`,
		`/claims/${waitingClaim.id}/receipt`,
		`/claims/${waitingClaim.id}/documents`,
		`/claims/drafts/${draft.id}`,
		'/coverage/cancer',
		`/coverage/policies/${policy.id}`,
		`/reports/${report.id}`,
		`/reports/compare?id=${report.id}`,
		`/consultations/${consultation.id}`,
		'/consultations/new',
		`/health/applications/${application.id}`,
		`/health/programme/${programme.id}`,
		`/health/programme/${programme.id}/readings`,
		'/health/nearby',
	];
}

/** The route files that none of these paths opens. */
async function unvisitedRoutes(paths) {
	const files = await readdir(new URL('../mobile/app', import.meta.url), { recursive: true });
	const patternOf = (file) =>
		new RegExp(
			`^/${file.replace(/\(\w+\)\/|\/?index\.jsx$|\.jsx$/g, '').replace(/\[\w+\]/g, '[^/]+')}(\\?|$)`,
		);
	return files.filter(
		(file) => /(^|\/)[^_+/][^/]*\.jsx$/.test(file) && !paths.some((path) => patternOf(file).test(path)),
	);
}

/** A browser has no system font scale, so react-native-web's constant becomes a variable, read at each resize. */
function fakeSystemFontScale(page) {
	let body;
	return page.route('**/entry-*.js', async (route) => {
		body ??= (await (await route.fetch()).text()).replaceAll(
			'fontScale:1,',
			'fontScale:window.systemFontScale??1,',
		);
		await route.fulfill({ contentType: 'text/javascript; charset=utf-8', body });
	});
}

/** Changes the device's language and theme under the open screen, which costs far less than loading it again. */
async function changeLook(page, { language, theme }) {
	await page.emulateMedia({ colorScheme: theme });
	await expect(page.locator('html')).toHaveCSS('color-scheme', theme);
	await page.evaluate((value) => {
		Object.defineProperty(navigator, 'language', { value, configurable: true });
		window.dispatchEvent(new Event('languagechange'));
	}, language);
	await expect(page.locator('html')).toHaveAttribute('lang', language);
}

/** Buttons that no amount of scrolling brings under a finger. */
const findUnreachable = (page) =>
	page.evaluate(() =>
		[...document.querySelectorAll('[role=button]:not([aria-disabled=true])')]
			.filter((button) => button.checkVisibility())
			.filter((button) => {
				button.scrollIntoView({ block: 'center', inline: 'center' });
				const { x, y, width, height } = button.getBoundingClientRect();
				return !button.contains(document.elementFromPoint(x + width / 2, y + height / 2));
			})
			.map((button) => button.ariaLabel ?? button.innerText),
	);

async function checkScreen({ app, page }, path) {
	await page.setViewportSize(TALL);
	await app.open(path);
	expect.soft(page.url(), `${path} stays open`).toContain(path);
	for (const look of LOOKS) {
		await changeLook(page, look);
		await test.step(`${path} (${Object.values(look)})`, app.check);
		expect.soft(await app.screen.innerText(), `${path} works`).not.toMatch(DEAD_END);
	}

	await page.evaluate(() => (window.systemFontScale = 2));
	await page.setViewportSize(SMALL_PHONE);
	// A title at large text is 23.4 px, so this waits for the new scale.
	await expect(app.screen.getByRole('heading', { level: 1 }).first()).not.toHaveCSS('font-size', '23.4px');
	for (const look of LOOKS.toReversed()) {
		await changeLook(page, look);
		const where = `at double size on ${path} (${look.language})`;
		expect.soft(await findClippedText(page), `clipped ${where}`).toEqual([]);
		expect.soft(await findUnreachable(page), `out of reach ${where}`).toEqual([]);
	}
}

const TITLE = 'field case 7: every screen works, passes axe and fits 320 wide at large text';

test.describe.configure({ timeout: 600_000 });
test.beforeEach(async ({ app, page }) => {
	await fakeSystemFontScale(page);
	await app.open('/login', { language: 'system', theme: 'system', largeText: true });
});

test(`${TITLE} (before Home)`, async ({ app, page }) => {
	for (const path of SIGNED_OUT_PATHS) await checkScreen({ app, page }, path);
	await app.open('/', { as: 'new' });
	await checkScreen({ app, page }, '/verify');
});

// In two halves, one for each worker.
for (const half of [0, 1]) {
	test(`${TITLE} (signed in, ${half + 1} of 2)`, async ({ app, page, server }) => {
		const paths = signedInPaths(await makeDemoBusy(server));
		expect(
			await unvisitedRoutes([...paths, ...SIGNED_OUT_PATHS, '/verify']),
			'screens to add to this test',
		).toEqual([]);

		await app.open('/', { as: 'demo' });
		for (const path of paths.filter((_, index) => index % 2 === half)) await checkScreen({ app, page }, path);
	});
}
