import { seoulDate, shiftDays } from '@insurance-claims/domain/dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { unsentWork } from '@/lib/claims/drafts';
import { formats } from '@/lib/i18n';
import { fill, renderApp, restartApp, serverForTests, tap } from '@/testing/app';
import { camera, resetCamera } from '@/testing/camera';
import { BACK_DIGITS, idCardPhoto, ORIENTATIONS, visibleDigits } from '@/testing/idCard.mjs';
import { announceNetwork, phone } from '@/testing/phone';

const server = serverForTests();
const today = seoulDate(Date.now());
let demo, complete, bytes;

beforeAll(async () => {
	demo = await server.as('demo');
	const { claim } = await demo.get('/claims/reclaim-offer');
	const { contractId, insuredId, bankAccountId } = claim;
	complete = {
		contractId,
		insuredId,
		bankAccountId,
		incidentType: 'injury',
		incidentDate: shiftDays(today, -1),
	};
	bytes = await idCardPhoto();
});

afterEach(async () => {
	resetCamera();
	jest.restoreAllMocks();
	for (const { id } of await drafts()) await demo.delete(`/claims/${id}`);
});

const drafts = async () => (await demo.get('/claims?state=draft')).items;
const read = (id) => demo.get(`/claims/${id}`);
const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const tapToday = () => tap(formats.en.date(today, { year: true, weekday: true }), 'radio');
const onServer = (id, expected) => waitFor(async () => expect(await read(id)).toMatchObject(expected));
const kinds = (...names) => ({ documents: names.map((kind) => ({ kind })) });

async function openDraft(fields) {
	const { id } = await demo.post('/claims', { ...complete, ...fields });
	await renderApp({ as: 'demo', path: `/claims/drafts/${id}` });
	await sees(`Step ${fields.step} of 5`);
	return id;
}

function choosePhotos(...names) {
	camera.next = names.map((name) => ({ name, bytes }));
	return tap('Choose from album');
}

async function setOnline(online) {
	if (online) server.goOnline();
	else server.goOffline();
	announceNetwork(online);
	await waitFor(() => expect(screen.queryAllByText(/You are offline/).length === 0).toBe(online));
}

/** The server acts on the next call to this address, and the app never hears of it. */
function loseNextReply(pattern) {
	const interceptor = api.interceptors.response.use((response) => {
		if (!pattern.test(`${response.config.method} ${response.config.url}`)) return response;
		api.interceptors.response.eject(interceptor);
		throw new ApiError('network');
	});
}

test('acceptance check 2: a claim paid 30 days ago is filed again from step 4, in six taps from Home', async () => {
	const { claim: paid } = await demo.get('/claims/reclaim-offer');
	await renderApp({ as: 'demo' });
	await tap('Claim');
	await tap(/Same as last paid claim/);
	await sees('Step 4 of 5');
	await sees(/김하늘 · 든든 종신보험 · Hospitalisation · 한빛병원 · J18\.9 · .*5678/);
	await tapToday();
	await choosePhotos('receipt.jpg');
	await sees('Receipt 1');
	await tap('Next');
	await tap('Submit claim');

	await sees('Claim submitted');
	const [filed] = (await demo.get('/claims?state=submitted')).items;
	await sees(filed.claimNumber);
	expect(filed).toMatchObject({ sourceClaimId: paid.id, incidentDate: today, ...kinds('receipt') });
});

test('acceptance check 3: a claim paid 200 days ago is not offered again', async () => {
	await renderApp({ as: 'senior', path: '/claims/start' });
	await sees('New claim');
	expect(screen.queryByText('Same as last paid claim')).toBeNull();
});

test('acceptance check 4: a claim left at step 3 resumes there with its fields', async () => {
	await renderApp({ as: 'demo', path: '/claims/start' });
	await tap(/New claim/);
	await tap(/든든 종신보험/, 'radio');
	await tap('Next');
	await tap('Surgery', 'radio');
	await tapToday();
	await tap('Next');
	await fill('Hospital', '새봄의원');
	await fill('Diagnosis code', 'j20.9');
	await sees('Saved');
	expect(screen.getByLabelText('Diagnosis code')).toHaveDisplayValue('j20.9');
	expect(await drafts()).toMatchObject([{ step: 3, incidentType: 'surgery', diagnosisCode: 'J20.9' }]);

	await restartApp({ path: '/claims/start' });
	await tap(/Step 3 of 5/);
	expect(await screen.findByLabelText('Hospital')).toHaveDisplayValue('새봄의원');
	expect(screen.getByLabelText('Diagnosis code')).toHaveDisplayValue('J20.9');
});

test('acceptance check 5: without the camera only the album is offered; without both, the settings', async () => {
	camera.permissions.camera = 'denied';
	const id = await openDraft({ step: 4 });
	await sees('Choose from album');
	expect(screen.queryByText('Take a photo')).toBeNull();
	camera.canAskAgain = true;
	await tap('Allow the camera');
	await sees('Take a photo');

	camera.permissions = { camera: 'denied', album: 'denied' };
	await restartApp({ path: `/claims/drafts/${id}` });
	await tap('Open device settings');
	expect(openSettings).toHaveBeenCalled();
	expect(screen.queryByText('Choose from album')).toBeNull();
});

test('a missing document and files that cannot be used are named, and the good one is kept', async () => {
	const id = await openDraft({ step: 4 });
	await tap('Next');
	await sees('Add at least one document.');
	camera.next = [
		{ name: 'notes.txt', bytes: Buffer.from('no image') },
		{ name: 'poster.jpg', bytes, width: 12_000, height: 9000 },
		{ name: 'receipt.jpg', bytes },
	];
	await tap('Choose from album');
	await sees(/notes\.txt is not a photo[^]*poster\.jpg has too many pixels/);
	await onServer(id, kinds('receipt'));

	await sees(/^Uploaded/);
	await tap('Remove Receipt 1');
	await tap('Remove');
	await onServer(id, kinds());
});

test('a re-claim starts offline unvisited, and a photo that uploads while its removal is asked about goes', async () => {
	await renderApp({ as: 'demo' });
	await waitFor(() => expect(queryClient.getQueryData(['claims', 'reclaimOffer'])).toBeDefined());
	await waitFor(() => expect(queryClient.getQueryData(['bankAccounts'])).toBeDefined());
	await waitFor(() => expect(queryClient.isFetching()).toBe(0));
	await setOnline(false);
	await tap('Claim');
	await tap(/Same as last paid claim/);
	await choosePhotos('wrong.jpg');
	await tap('Remove Receipt 1');
	await setOnline(true);
	await waitFor(async () => expect(await drafts()).toMatchObject([kinds('receipt')]));
	await tap('Remove');
	await waitFor(async () => expect(await drafts()).toMatchObject([kinds()]));
});

test('a failed upload is sent again from its row, and a deleted draft leaves nothing', async () => {
	const id = await openDraft({ step: 4 });
	jest.spyOn(api, 'post').mockRejectedValueOnce(new ApiError('unknown', { status: 400 }));
	await choosePhotos('receipt.jpg');
	await tap('Upload Receipt 1 again');
	await sees(/^Uploaded/);
	await onServer(id, kinds('receipt'));

	await tap('Delete draft');
	await tap('Delete');
	await sees('Draft deleted');
	expect([await drafts(), unsentWork(id), phone.documents.size]).toEqual([[], undefined, 0]);
});

test('field case 10: photos attached offline survive a kill and an emptied cache; a lost one blocks submission', async () => {
	const id = await openDraft({ step: 4 });
	await setOnline(false);
	await choosePhotos('a.jpg', 'b.jpg', 'c.jpg', 'd.jpg');
	await sees('Receipt 4');
	await tap('Next');
	expect(await screen.findByRole('button', { name: 'Submit claim' })).toBeDisabled();
	for (const stored of phone.documents.values()) expect(Buffer.from(stored).includes('base64')).toBe(false);

	const lost = unsentWork(id).photos[1].id;
	phone.documents.delete([...phone.documents.keys()].find((path) => path.endsWith(lost)));
	camera.cache.clear();
	await restartApp({ path: `/claims/drafts/${id}` });
	await sees('Step 5 of 5');
	await setOnline(true);
	await onServer(id, { state: 'draft', step: 5, ...kinds('receipt', 'receipt', 'receipt') });

	await tap('Submit claim');
	await sees(/\(b\.jpg\) is no longer on this device/);
	expect((await read(id)).state).toBe('draft');
	await tap('Previous step');
	await tap('Remove Receipt 4');
	await tap('Remove');
	await tap('Next');
	await tap('Submit claim');
	await sees('Claim submitted');
	expect(phone.documents.size).toBe(0);
});

test('field case 11: after Android closes the app behind the camera, the draft reopens with the photo', async () => {
	const id = await openDraft({ step: 4 });
	await tap('Diagnosis', 'radio');
	Object.assign(camera, { closesApp: true, next: [{ name: 'shot.jpg', bytes }] });
	await tap('Take a photo');
	await waitFor(() => expect(camera.pendingResult).not.toBeNull());

	await restartApp({ path: '/' });
	await sees('Step 4 of 5');
	await sees('Diagnosis 1');
	await onServer(id, kinds('diagnosis'));
	expect(camera.cache.size).toBe(0);
});

test('field case 12: in every EXIF orientation, the uploaded identity card has lost its back digits', async () => {
	const id = await openDraft({ step: 4 });
	await tap('ID card', 'radio');
	for (const orientation of ORIENTATIONS) {
		camera.next = [{ name: 'card.jpg', bytes: await idCardPhoto(orientation) }];
		expect(await visibleDigits(camera.next[0].bytes)).toEqual({ front: true, back: true });
		await tap('Take a photo');
		const photo = await screen.findByLabelText('Your ID card with the black box');
		expect(screen.getByRole('button', { name: 'The digits are covered' })).toBeDisabled();
		expect(camera.cache.size).toBe(0);

		const { width, height } = photo.props.style;
		const nativeEvent = { locationX: BACK_DIGITS.x * width, locationY: BACK_DIGITS.y * height };
		fireEvent(photo, 'responderGrant', { nativeEvent });
		await tap('The digits are covered');
		await sees(`ID card ${orientation}`);
		await waitFor(() => expect(photo).not.toBeOnTheScreen());
	}

	await onServer(id, kinds(...ORIENTATIONS.map(() => 'idCard')));
	for (const { mediaId } of (await read(id)).documents) {
		const uploaded = await demo.get(`/media/${mediaId}`, { responseType: 'arraybuffer' });
		expect(await visibleDigits(uploaded)).toEqual({ front: true, back: false });
	}
});

test.each([
	['Keep this device’s version', '여기병원'],
	['Use the other device’s version', '저기병원'],
])('an offline edit that meets another device’s asks first: %s', async (answer, hospital) => {
	const id = await openDraft({ step: 3 });
	await setOnline(false);
	await fill('Hospital', '여기병원');
	await sees('Saved on this device');
	await demo.patch(`/claims/${id}`, { hospital: '저기병원' });
	await setOnline(true);

	await sees('Other device: 저기병원');
	expect((await read(id)).hospital).toBe('저기병원');
	await tap(answer);
	await sees('Saved');
	expect(screen.getByLabelText('Hospital')).toHaveDisplayValue(hospital);
	await onServer(id, { hospital });
});

test('edits to a draft that was deleted elsewhere can be saved as a new one', async () => {
	const id = await openDraft({ step: 3 });
	await setOnline(false);
	await fill('Hospital', '새봄의원');
	await demo.delete(`/claims/${id}`);
	await setOnline(true);
	await tap('Save as a new draft');
	await waitFor(async () =>
		expect(await drafts()).toMatchObject([{ ...complete, hospital: '새봄의원', step: 3 }]),
	);
});

test('a second draft for the same contract and date offers the first', async () => {
	await demo.post('/claims', { ...complete, incidentDate: today, step: 3, hospital: '먼저병원' });
	await openDraft({ step: 2, incidentDate: null });
	await tapToday();
	await tap('Open that draft');
	expect(await screen.findByLabelText('Hospital')).toHaveDisplayValue('먼저병원');
});

test('lost replies to a save, an upload and the submission still make one claim with one photo', async () => {
	const incidentDate = shiftDays(today, -20);
	const id = await openDraft({ step: 4, incidentDate, bankAccountId: null });
	loseNextReply(/documents$/);
	await choosePhotos('receipt.jpg');
	await onServer(id, kinds('receipt'));
	loseNextReply(/^patch/);
	await tap('Next');
	await onServer(id, { step: 5 });
	await fill('Requested amount', '12만');
	await sees('Saved');
	loseNextReply(/submit$/);
	await tap('Submit claim');

	await sees('Claim submitted');
	const claims = (await demo.get('/claims')).items.filter((claim) => claim.incidentDate === incidentDate);
	expect(claims).toMatchObject([{ state: 'submitted', requestedAmount: 120_000, ...kinds('receipt') }]);
});

test('a request for documents is answered from the claim, which also opens offline, dated and read-only', async () => {
	const { id } = await demo.post('/claims', { ...complete, incidentType: 'outpatient' });
	const form = new FormData();
	form.append('kind', 'receipt');
	form.append('file', new Blob([bytes]), 'receipt.jpg');
	await demo.post(`/claims/${id}/documents`, form);
	await demo.post(`/claims/${id}/submit`, {});
	const move = (state, detail) => server.staff.post(`/claims/${id}/state`, { state, ...detail });
	await move('reviewing');
	await move('docsRequested', { message: '진료확인서를 보내 주세요.' });

	await renderApp({ as: 'demo' });
	await waitFor(() => expect(queryClient.getQueryData(['claims', 'filed'])).toBeDefined());
	await setOnline(false);
	await restartApp({ path: '/claims' });
	await tap(/Outpatient/);
	await sees('진료확인서를 보내 주세요.');
	await sees(/^As of /);
	expect(screen.getByRole('button', { name: 'Upload documents' })).toBeDisabled();

	await setOnline(true);
	await tap('Upload documents');
	await choosePhotos('visit.jpg');
	await tap('Send documents');
	await onServer(id, { state: 'reviewing', ...kinds('receipt', 'receipt') });
	await move('rejected', { reason: '보장하지 않는 진료입니다.' });
	await sees('보장하지 않는 진료입니다.');
});
