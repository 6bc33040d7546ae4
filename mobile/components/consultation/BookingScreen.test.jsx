import { seoulTime } from '@insurance-claims/domain/dates';
import { screen, waitFor } from '@testing-library/react-native';
import { device, fill, renderApp, restartApp, serverForTests, tap } from '@/testing/app';

const server = serverForTests();
const shown = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function addCustomer() {
	const loginId = await server.addCustomer();
	return { loginId, api: await server.as(loginId) };
}

test('a slot taken meanwhile offers the nearest ones, the question is kept, and the report stays private', async () => {
	const { loginId, api } = await addCustomer();
	const path = `/consultations/new?diagnosisId=${(await api.post('/diagnoses', {})).id}&finding=gap:surgery`;
	await renderApp({ as: loginId, path, language: 'en' });
	await fill('Your question', '수술비는 얼마가 맞나요?');
	await restartApp({ path, language: 'en' });
	await tap('Review');
	await tap('Request consultation');
	await shown('Choose whether to attach the report.');

	const [first, second] = (await api.get('/consult-slots')).items;
	for (let seat = 0; seat < first.remaining; seat++) {
		await (
			await addCustomer()
		).api.post('/consult-requests', { channel: 'call', preferredAt: first.startsAt });
	}
	await tap(/Do not attach it/, 'radio');
	await tap('Request consultation');
	await shown('That time has just been taken.');
	await tap(new RegExp(`, ${seoulTime(second.startsAt)}$`), 'radio');
	await tap('Request consultation');

	await shown('Not shared with the expert');
	const [{ id }] = (await api.get('/consult-requests')).items;
	expect(await server.staff.get(`/consult-requests/${id}`)).toMatchObject({
		topics: ['gap:surgery'],
		question: '수술비는 얼마가 맞나요?',
		shareId: null,
	});
});

test('a confirmed consultation goes to the calendar, stops sharing, moves and is cancelled', async () => {
	const { loginId, api } = await addCustomer();
	const diagnosisId = (await api.post('/diagnoses', {})).id;
	const slots = (await api.get('/consult-slots')).items;
	const { id, shareId } = await api.post('/consult-requests', {
		channel: 'call',
		preferredAt: slots.at(-1).startsAt,
		diagnosisId,
	});
	await server.staff.post(`/consult-requests/${id}/confirm`, {});
	for (let opening = 0; opening < 2; opening++) await server.staff.get(`/report-shares/${shareId}`);
	await renderApp({ as: loginId, path: `/consultations/${id}`, language: 'en' });
	await shown('Life and family cover');
	await shown(/^Opened by 정서윤 2 times/);

	await tap('Add to calendar');
	await waitFor(() => expect(device.files).toMatchObject([{ name: 'consultation.ics' }]));

	await tap('Stop sharing');
	await shown('No longer shared');
	await expect(server.staff.get(`/report-shares/${shareId}`)).rejects.toThrow('sharing_ended');

	await tap('Reschedule');
	await tap('09:00', 'radio');
	await tap(/^Move to/);
	await shown('New time requested');

	await tap('Cancel consultation');
	await tap('Yes, cancel it');
	await shown('You cancelled it.');
});
