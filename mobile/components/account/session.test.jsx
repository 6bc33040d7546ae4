import Bugsnag from '@bugsnag/expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import axios, { AxiosError, getAdapter } from 'axios';
import { Buffer } from 'node:buffer';
import { AppState } from 'react-native';
import { api, getJson } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { sendOnce } from '@/api/useAction';
import { startCrashReports } from '@/device/crashReports';
import { accountStorage } from '@/lib/session/accountData';
import { credentials } from '@/lib/session/credentials';
import { signInWithPassword, signOut } from '@/lib/session/lifecycle';
import { session } from '@/lib/session/state';
import { keepFile } from '@/lib/storage/accountFiles';
import texts from '@/locales/en/account';
import { store } from '@/store';
import { draftEdited, photoQueued } from '@/store/claimDraftsSlice';
import { fill, renderApp, restartApp, serverForTests, tap } from '@/testing/app';
import { announceNetwork, phone } from '@/testing/phone';

const server = serverForTests();
const PASSWORD = 'demo-password';
const LOCKED = 'Locked for your safety';
const OFFLINE = /You are offline/;
const MINUTE = 60_000;

const realNow = Date.now;
const { adapter } = api.defaults;
let appStateListeners;

beforeEach(() => {
	appStateListeners = new Set();
	AppState.addEventListener = (_event, listener) => {
		appStateListeners.add(listener);
		return { remove: () => appStateListeners.delete(listener) };
	};
});

afterEach(() => {
	Date.now = realNow;
	api.defaults.adapter = adapter;
});

const setAppState = (state) => act(() => appStateListeners.forEach((listener) => listener(state)));

function moveClock(milliseconds) {
	const before = Date.now;
	Date.now = () => before() + milliseconds;
}

/** The clock stands still meanwhile, so that a slow machine adds nothing to the time away. */
function leaveFor(milliseconds) {
	const [running, leftAt] = [Date.now, Date.now()];
	Date.now = () => leftAt;
	fireEvent(screen.getAllByRole('heading')[0], 'touchStart');
	setAppState('background');
	Date.now = () => leftAt + milliseconds;
	setAppState('active');
	Date.now = running;
	moveClock(milliseconds);
}

/** Stands in the network: `meddle(config, send)` may hold back or lose a real reply. Returns the calls made. */
function watchCalls(meddle = (_config, send) => send()) {
	const calls = [];
	api.defaults.adapter = (config) => {
		calls.push({ url: config.url, key: config.headers['Idempotency-Key'] });
		return meddle(config, () => getAdapter(adapter, config)(config));
	};
	return calls;
}

const lostReply = (config) => Promise.reject(new AxiosError('lost', 'ERR_NETWORK', config));

async function openProfile(as = 'demo', name = '김하늘') {
	await renderApp({ as, path: '/profile' });
	await screen.findByText(name);
}

async function enterPassword(password = PASSWORD, button = 'Sign in') {
	await fill('Password', password);
	await tap(button);
}

async function askForCode({ name, birthDate, mobile }) {
	await fill('Name', name);
	await fill('Birth date', birthDate);
	await fill('Mobile number', mobile);
	await tap('Send code');
	await screen.findByText(/Demo code/);
}

test('first use: a wrong code says so, and large text chosen before signing in joins the account', async () => {
	await renderApp();
	await userEvent.press(await screen.findByText('Large text'));
	await fill('Login ID', 'New ');
	await enterPassword();
	await askForCode({ name: '정새봄', birthDate: '19900304', mobile: '010 5555 1234' });
	await fill('Verification code', screen.queryByText('Demo code: 000000') ? '000001' : '000000');
	await tap('Confirm');
	await screen.findByText(/That code is wrong.*Tries left: 4/);
	await tap('Fill it in');
	await tap('Confirm');
	await screen.findByText('No contracts yet');
	const account = await server.as('new');
	await waitFor(async () => expect((await account.get('/me/preferences')).largeText).toBe(true));
});

test('field case 13: five calls meet an expired token and the first refresh reply is lost', async () => {
	await openProfile();
	await server.call('clock.advance', { minutes: 8 });
	await api.post('/auth/activity');
	await server.call('clock.advance', { minutes: 8 });
	const refreshes = { made: 0, running: 0, mostAtOnce: 0 };
	watchCalls(async (config, send) => {
		if (config.url !== '/auth/refresh') return send();
		refreshes.mostAtOnce = Math.max(refreshes.mostAtOnce, ++refreshes.running);
		const reply = await send().finally(() => refreshes.running--);
		return ++refreshes.made === 1 ? lostReply(config) : reply;
	});

	const profiles = await Promise.all([1, 2, 3, 4, 5].map(() => getJson('/me')));
	expect(profiles.map(({ name }) => name)).toEqual(Array(5).fill('김하늘'));
	expect(refreshes).toEqual({ made: 2, running: 0, mostAtOnce: 1 });
	expect(session.get().status).toBe('signedIn');
});

test('field case 14: open after 9:59 away, locked after 10:01, and back at the same half-filled form', async () => {
	await openProfile();
	await tap('Edit details');
	await fill('Address', '부산광역시 가상구 1');
	setAppState('background');
	expect(screen.getAllByTestId('cover').length).toBeGreaterThan(0);
	leaveFor(10 * MINUTE - 1000);
	expect(screen.queryByTestId('cover')).toBeNull();
	expect(screen.getByText('김하늘')).toBeOnTheScreen();

	leaveFor(10 * MINUTE + 1000);
	expect(screen.queryByText('김하늘')).toBeNull();
	expect(screen.queryByDisplayValue('부산광역시 가상구 1')).toBeNull();
	await enterPassword();
	expect(await screen.findByDisplayValue('부산광역시 가상구 1')).toBeOnTheScreen();

	await restartApp({ path: '/profile' });
	await tap('Edit details');
	expect(await screen.findByDisplayValue('부산광역시 가상구 1')).toBeOnTheScreen();
});

test.each([
	['the clock set back', () => moveClock(-30 * MINUTE)],
	['ten minutes gone', () => moveClock(10 * MINUTE + 1000)],
	['the secure store throwing', () => (phone.secureStoreFails = true)],
])(
	'field case 14: a start with %s offers the password and mounts nothing private',
	async (_case, arrange) => {
		await openProfile();
		await act(async () => screen.unmount());
		arrange();
		await renderApp({ path: '/profile' });
		await screen.findByText(LOCKED);
		expect(screen.queryByText('Personal details', { includeHiddenElements: true })).toBeNull();
		await fill('Login ID', 'demo');
		await enterPassword();
		expect(await screen.findByText('김하늘')).toBeOnTheScreen();
	},
);

test("field case 15: A's late reply reaches nobody, and A's refused call is not repeated as B", async () => {
	await openProfile();
	const held = [];
	const calls = watchCalls(async (config, send) => {
		const reply = send();
		await reply.catch(() => {});
		if (config.url.endsWith('?late')) await new Promise((release) => held.push(release));
		return reply;
	});
	const read = queryClient
		.fetchQuery({ queryKey: ['late'], queryFn: () => getJson('/me?late') })
		.catch(() => null);
	credentials().accessToken = 'expired';
	const write = sendOnce({ url: '/consents?late', data: { purpose: 'externalPolicies' } }).catch(
		(error) => error,
	);
	await waitFor(() => expect(held).toHaveLength(2));

	await act(signOut);
	await act(() => signInWithPassword({ loginId: 'senior', password: PASSWORD }));
	held.forEach((release) => release());
	expect([await read, (await write).code]).toEqual([null, 'session_ended']);
	expect(calls.filter(({ url }) => url === '/consents?late')).toHaveLength(1);
	expect((await (await server.as('senior')).get('/consents')).items).toEqual([]);
	const remembered = JSON.stringify([store.getState(), queryClient.getQueriesData({})]);
	expect(remembered).not.toMatch(/김하늘|externalPolicies/);
});

test("someone else who signs in on the lock screen gets none of the first account's screens or work", async () => {
	await openProfile();
	await tap('Edit details');
	await fill('Address', '부산광역시 가상구 1');
	leaveFor(11 * MINUTE);
	await fill('Login ID', 'senior');
	await enterPassword();
	await screen.findByRole('tab', { name: 'Home' });
	expect(screen.queryByText(/김하늘|Personal details/, { includeHiddenElements: true })).toBeNull();
	expect(JSON.stringify([store.getState(), queryClient.getQueriesData({})])).not.toMatch(/김하늘|부산광역시/);

	leaveFor(11 * MINUTE);
	await fill('Login ID', 'demo');
	await enterPassword();
	await waitFor(() => expect(JSON.stringify(store.getState().formDrafts)).toContain('부산광역시'));
});

test('field case 9: the banner follows our server, whatever NetInfo says', async () => {
	await openProfile();
	act(() => announceNetwork(false));
	await getJson('/me');
	expect(screen.queryByText(OFFLINE)).toBeNull();

	server.goOffline();
	act(() => announceNetwork(true));
	await screen.findByText(OFFLINE);
	await restartApp({ path: '/profile' });
	await screen.findByText(OFFLINE);
	expect(screen.getByText('김하늘')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Edit details' })).toBeDisabled();

	server.goOnline();
	await waitFor(() => expect(screen.queryByText(OFFLINE)).toBeNull());
});

test('a reply that left the server before the connection went does not hide the banner', async () => {
	await openProfile();
	const check = jest.spyOn(axios, 'get').mockRejectedValue(new AxiosError('lost', 'ERR_NETWORK'));
	watchCalls(async (config, send) => {
		// Only this one reply gets through, so no other failure can raise the banner.
		if (config.url !== '/me?last') return new Promise(() => {});
		const reply = await send();
		check.mockImplementationOnce(() => arrived.then(() => lostReply(config)));
		announceNetwork(false);
		return reply;
	});
	const arrived = getJson('/me?last');
	await screen.findByText(OFFLINE).finally(() => check.mockRestore());
});

test('a call keeps its key through the password prompt, a lost reply and a restart, and is done once', async () => {
	await openProfile();
	await server.call('clock.advance', { minutes: 6 });
	const [{ items: contracts }, { items: accounts }] = await Promise.all([
		getJson('/contracts'),
		getJson('/bank-accounts'),
	]);
	const { id } = contracts.find((contract) => contract.loanAvailable === 500_000);
	const loan = {
		url: `/contracts/${id}/loans`,
		data: { kind: 'draw', amount: 100_000, bankAccountId: accounts[0].id },
	};
	let losing = true;
	const calls = watchCalls((config, send) =>
		send().then((reply) => (losing && config.url === loan.url ? lostReply(config) : reply)),
	);

	const firstTry = sendOnce(loan).catch((error) => error);
	await enterPassword('wrong', 'Confirm');
	await screen.findByText(/The password is wrong.*: 4/);
	await enterPassword(PASSWORD, 'Confirm');
	expect((await firstTry).code).toBe('network');

	losing = false;
	await restartApp({ path: '/profile' });
	await sendOnce(loan);
	const keys = calls.filter(({ url }) => url === loan.url).map(({ key }) => key);
	expect(keys).toEqual([expect.any(String), keys[0], keys[0]]);
	expect((await getJson(`/contracts/${id}`)).loanAvailable).toBe(400_000);
});

test('biometrics unlock online and offline, and fall back to the password', async () => {
	phone.biometrics = 'enrolled';
	phone.secureStore.set('biometric-token', 'left by an earlier install');
	await renderApp({ path: '/profile' });
	await fill('Login ID', 'demo');
	await tap('Use my fingerprint or face next time', 'checkbox');
	await enterPassword();
	await screen.findByText('김하늘');
	await waitFor(() => expect(session.get().biometrics).toBe(true));
	async function unlockAfterIdling(biometrics) {
		leaveFor(11 * MINUTE);
		phone.biometrics = biometrics;
		await tap('Use fingerprint or face');
	}

	await unlockAfterIdling('enrolled');
	await screen.findByText('김하늘');

	server.goOffline();
	await unlockAfterIdling('enrolled');
	await screen.findByText('김하늘');
	await screen.findByText(OFFLINE);
	server.goOnline();
	expect((await getJson('/me')).name).toBe('김하늘');

	await unlockAfterIdling('refused');
	await screen.findByText(/was not confirmed/);
	await unlockAfterIdling('changed');
	await screen.findByText(/have changed. Sign in with your password/);
	await enterPassword();
	await screen.findByText('김하늘');
	await waitFor(async () => expect((await getJson('/me/devices')).items).toEqual([]));
});

test('nothing readable is stored; an offline sign-out warns, wipes, and revokes at the next contact', async () => {
	await openProfile(await server.addCustomer({ name: 'MARKERNAME' }), 'MARKERNAME');
	await tap('Edit details');
	await fill('Address', 'MARKERADDRESS');
	await keepFile(new TextEncoder().encode('MARKERPHOTO'));
	await restartApp({ path: '/security' });
	const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
	const readings = values.flatMap(([name, value]) => [name, value, Buffer.from(value, 'base64')]);
	const files = [...phone.documents.values()].map((bytes) => Buffer.from(bytes));
	expect([values.filter(([name]) => name.includes('/account/')).length, files.length]).toEqual([3, 1]);
	const { accessToken, refreshToken } = credentials();
	for (const secret of ['MARKER', accessToken, refreshToken])
		expect([...readings, ...files].join()).not.toContain(secret);

	server.goOffline();
	await tap('Sign out');
	await screen.findByText(/1 unfinished form/);
	await tap('Sign out anyway');
	await screen.findByText('All your cover in one place');
	await waitFor(() => expect([phone.secureStore.size, phone.documents.size]).toEqual([0, 0]));
	expect((await AsyncStorage.getAllKeys()).join()).not.toContain('/account/');

	const asBefore = () =>
		server.staff.get(`${server.url}/api/me`, { headers: { Authorization: `Bearer ${accessToken}` } });
	expect((await asBefore()).name).toBe('MARKERNAME');
	await restartApp();
	server.goOnline();
	await waitFor(() => expect(asBefore()).rejects.toThrow(/session_ended/));
});

test("a start joins a closed tab's photos and edits to the same claim", async () => {
	await openProfile();
	server.goOffline();
	const [earlier, later] = [{ version: 2 }, { version: 3 }];
	const photos = [{ id: 'theirs' }];
	const left = { saved: earlier, edits: { hospital: 'A', step: 3 }, unanswered: [], photos, problem: null };
	const record = JSON.stringify({ claimDrafts: JSON.stringify({ unsent: { claim: left } }) });
	await accountStorage().setItem('work/0-closed', record);
	act(() => {
		store.dispatch(draftEdited({ id: 'claim', saved: later, edits: { step: 4 } }));
		store.dispatch(photoQueued({ id: 'claim', photo: { id: 'ours' } }));
	});

	await restartApp({ path: '/profile' });
	expect(store.getState().claimDrafts.unsent.claim).toMatchObject({
		saved: earlier,
		edits: { hospital: 'A', step: 4 },
		photos: [{ id: 'theirs' }, { id: 'ours' }],
	});
	expect(await accountStorage().getItem('work/0-closed')).toBeNull();
});

test('a cache entry that the system will not give up does not spare the others', async () => {
	const refuse = () => {
		throw new Error('Operation not permitted');
	};
	const [snapshots, downloads] = [refuse, jest.fn()].map((remove) => ({ exists: true, delete: remove }));
	const Paths = { cache: { list: () => [snapshots, downloads] } };
	Object.assign(require('expo-file-system'), { Paths, Directory: class {} });
	await jest.requireActual('@/device/sealedFiles').destroyFolder('account');
	expect(downloads.delete).toHaveBeenCalled();
});

test('a crash report carries no marker, whether from a failed call or from what the code was handling', async () => {
	await openProfile();
	const failure = await api
		.post('/bank-accounts', { bank: 'MARKERBANK', number: '7351928465012' })
		.catch((error) => error);
	expect(failure.status).toBe(400);
	startCrashReports('a-key');
	const event = {
		errors: [{ errorClass: 'TypeError', errorMessage: 'MARKERNAME has C73.9' }],
		originalError: failure,
		context: '/search?q=MARKER',
		breadcrumbs: [{ message: 'MARKER' }],
		request: { url: 'MARKER' },
		device: {},
		setUser() {},
	};
	Bugsnag.start.mock.lastCall[0].onError(event);
	expect(JSON.stringify(event)).toContain('TypeError');
	expect(JSON.stringify(event)).not.toMatch(/MARKER|C73|7351928465012|Bearer/);
});

test('five wrong passwords count down to a lock, and a reset gets the customer in, past a mistyped name', async () => {
	await renderApp();
	await fill('Login ID', 'demo');
	for (const left of [4, 3, 2, 1]) {
		await enterPassword('forgotten');
		await screen.findByText(new RegExp(`30-minute lock: ${left}`));
	}
	await enterPassword('forgotten');
	await screen.findByText(/locked for 30 min, until \d\d:\d\d/);

	await userEvent.press(screen.getByText('Forgot your ID or password?'));
	await askForCode({ name: '김하눌', birthDate: '880701', mobile: '010-0000-0001' });
	await tap('Fill it in');
	await tap('Confirm');
	await screen.findByDisplayValue('김하눌');
	expect(screen.getByText(texts.errors.identity_mismatch)).toBeOnTheScreen();
	await fill('Name', '김하늘');
	await tap('Send code');
	await tap('Fill it in');
	await tap('Confirm');
	await fill('New password', PASSWORD);
	await tap('Save and sign in');
	await screen.findByText('The password must not contain your login ID.');
	await fill('New password', 'rainy-day-8');
	await tap('Save and sign in');
	await waitFor(() => expect(session.get().status).toBe('signedIn'));
});
