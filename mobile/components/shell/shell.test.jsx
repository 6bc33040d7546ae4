import { choiceField, dateField, wonField } from '@insurance-claims/domain/fields';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { z } from 'zod';
import { getJson } from '@/api/client';
import { Button, QueryView, Screen, Text, toast } from '@/components/ui';
import { ChoiceField, DateField, FormSheet, MoneyField, useZodForm } from '@/components/ui/forms';
import { device, fill, renderApp, restartApp, serverForTests, tap } from '@/testing/app';

const server = serverForTests();

/** Opens the real app on a screen that only this test has. */
const openWith = (Trial, options) =>
	renderApp({ as: 'demo', path: '/trial', routes: { '(services)/trial': Trial }, ...options });

const tab = (name) => screen.findByRole('tab', { name });

describe('navigation', () => {
	const Trial = () => (
		<Screen title="Trial">
			<Button label="To the claims tab" href="/claims" />
		</Screen>
	);

	test('a link opened while signed out leads to its screen after the sign-in, and Back to Home', async () => {
		await openWith(Trial, { as: null });
		await fill('Login ID', 'demo');
		await fill('Password', 'demo-password');
		expect(screen.queryByText('Trial')).not.toBeOnTheScreen();
		await tap('Sign in');
		await screen.findByText('Trial');
		await tap('Back');
		expect(await tab('Home')).toBeSelected();
	});

	test('an unverified customer reaches neither the tabs nor a service', async () => {
		await openWith(Trial, { as: 'new' });
		await screen.findByLabelText('Mobile number');
		expect(screen.queryByText('Trial')).not.toBeOnTheScreen();
		expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
	});

	test('a service opens a tab without stacking a second tab bar, and a tab press buzzes', async () => {
		await openWith(Trial);
		await tap('To the claims tab');
		expect(await tab('Claims')).toBeSelected();
		expect(screen.getAllByRole('tab', { includeHiddenElements: true })).toHaveLength(5);
		await tap('More', 'tab');
		expect(await tab('More')).toBeSelected();
		expect(selectionAsync).toHaveBeenCalled();
	});

	test('an unknown address offers the way Home', async () => {
		await renderApp({ as: 'demo', path: '/no/such/page' });
		await tap('Go to Home');
		expect(await tab('Home')).toBeSelected();
	});

	test('a screen that crashes offers a retry', async () => {
		const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
		let broken = true;
		await openWith(function Fragile() {
			'use no memo';
			if (broken) throw new Error('broken');
			return <Trial />;
		});
		await screen.findByText('Something went wrong');
		broken = false;
		await tap('Try again');
		expect(await screen.findByText('Trial')).toBeOnTheScreen();
		logged.mockRestore();
	});
});

test('the language follows the device until one is chosen, and the choice outlasts a restart', async () => {
	device.language = 'ko';
	await renderApp({ as: 'demo', path: '/more' });
	expect(await tab('보장')).toBeOnTheScreen();
	await restartApp({ path: '/more', language: 'en' });
	await restartApp({ path: '/more' });
	expect(await tab('Coverage')).toBeOnTheScreen();
});

describe('a form sheet', () => {
	const schema = z.object({ amount: wonField, date: dateField, kind: choiceField(['draw']) });

	function LoanSheet(props) {
		const form = useZodForm(schema, { amount: '' });
		return (
			<FormSheet title="Loan" form={form} {...props}>
				<MoneyField form={form} name="amount" label="Amount" />
				<DateField form={form} name="date" label="Date" min="2020-01-10" max="2020-02-20" />
				<ChoiceField form={form} name="kind" label="Kind" options={[{ value: 'draw', label: 'Draw' }]} />
			</FormSheet>
		);
	}

	async function openSheet(onSubmit) {
		await openWith(function Trial() {
			const [open, setOpen] = useState(true);
			return (
				<Screen title="Trial">
					{open && <LoanSheet onSubmit={onSubmit} onClose={() => setOpen(false)} />}
				</Screen>
			);
		});
		await fill('Amount', '50만');
	}

	async function complete() {
		await tap(/^Date/);
		expect(screen.getByRole('radio', { name: 'Fri 21 Feb 2020' })).toBeDisabled();
		await tap('Previous month');
		await tap('Fri 10 Jan 2020', 'radio');
		await tap('Draw', 'radio');
	}

	test('names what is missing, then sends the read values once, however often Save is pressed', async () => {
		const onSubmit = jest.fn(() => getJson('/contracts').then(() => toast.success('Sent')));
		await openSheet(onSubmit);
		await tap('Save');
		expect(await screen.findAllByText('This is required.')).toHaveLength(2);
		await complete();
		const save = screen.getByRole('button', { name: 'Save' });
		act(() => [1, 2].forEach(() => fireEvent.press(save)));
		await screen.findByText('Sent');
		await waitFor(() => expect(screen.queryByText('Loan')).not.toBeOnTheScreen());
		expect(onSubmit.mock.calls).toEqual([[{ amount: 500_000, date: '2020-01-10', kind: 'draw' }]]);
	});

	test('keeps the input when the connection drops, and says why Save is off until it is back', async () => {
		await openSheet(() => getJson('/contracts'));
		await complete();
		const save = screen.getByRole('button', { name: 'Save' });
		server.goOffline();
		fireEvent.press(save);
		await screen.findByText('Available when you are back online.');
		expect(save).toBeDisabled();
		expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50만');
		server.goOnline();
		await tap('Save');
		await waitFor(() => expect(screen.queryByText('Loan')).not.toBeOnTheScreen());
	});

	test('asks before closing drops typed text', async () => {
		await openSheet();
		await tap('Close');
		await tap('Keep editing');
		expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50만');
		await tap('Close');
		await tap('Discard');
		await waitFor(() => expect(screen.queryByText('Loan')).not.toBeOnTheScreen());
	});
});

test('a call that hangs shows a spinner, and after 15 seconds a retry that works', async () => {
	const queryFn = jest
		.fn()
		.mockReturnValueOnce(new Promise(() => {}))
		.mockResolvedValue('Arrived');
	function Slow() {
		const query = useQuery({ queryKey: ['slow'], queryFn });
		return <QueryView query={query}>{(text) => <Text>{text}</Text>}</QueryView>;
	}
	await openWith(function Trial() {
		const [started, setStarted] = useState(false);
		return started ? <Slow /> : <Button label="Start" onPress={() => setStarted(true)} />;
	});
	const start = await screen.findByRole('button', { name: 'Start' });

	jest.useFakeTimers();
	fireEvent.press(start);
	act(() => jest.advanceTimersByTime(14_999));
	expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
	expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
	act(() => jest.advanceTimersByTime(1));
	jest.useRealTimers();

	await tap('Try again');
	expect(await screen.findByText('Arrived')).toBeOnTheScreen();
});
