import { HOUR_MS, shiftDays } from '../dates.js';
import { stateMachine } from '../state-machine.js';

/** The built-in services that other screens link to. */
export const CONSULTATION_ID = 'health-consultation';
export const BOOKING_ID = 'hospital-booking';
export const PROGRAMME_ID = 'digital-programme';

export const applicationStates = stateMachine('healthApplication', {
	applied: ['accepted', 'declined', 'cancelled'],
	// A change by the customer sends it back, since staff accepted something else.
	accepted: ['completed', 'declined', 'cancelled', 'applied'],
	completed: [],
	cancelled: [],
	declined: [],
});

export const isOpen = (state) => applicationStates.openStates.includes(state);

/** The states of an application that goes well, in order. */
export const HAPPY_PATH = ['applied', 'accepted', 'completed'];

export const MAX_NOTE_LENGTH = 1000;
const MAX_DAYS_AHEAD = 180;

/** The dates that a customer may wish for. Staff need a day to arrange anything. */
export const wishableDates = (today) => ({ min: shiftDays(today, 1), max: shiftDays(today, MAX_DAYS_AHEAD) });

/** A field with a `when` is asked only after that answer to an earlier choice. */
export const isAsked = (field, answers) => !field.when || answers?.[field.when.field] === field.when.is;

const REMINDER_LEADS_MS = [24 * HOUR_MS, 2 * HOUR_MS];

/** The next reminder of an appointment: a day before, then two hours before, then null. */
export function nextReminder(startsAt, now) {
	const times = REMINDER_LEADS_MS.map((lead) => new Date(new Date(startsAt).getTime() - lead));
	return times.find((time) => time > now) ?? null;
}
