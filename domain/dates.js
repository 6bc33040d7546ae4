import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

// A calendar date is a YYYY-MM-DD string, so two of them compare with < and >.
// Korea keeps one offset all year, which lets these run without time-zone data on any engine.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

const seoulIso = (instant) => new Date(new Date(instant).getTime() + SEOUL_OFFSET_MS).toISOString();

// date-fns counts in the device's own zone, where noon is clear of any change of clocks.
const atNoon = (date) => new Date(`${date}T12:00:00`);
const toDate = (noon) => formatISO(noon, { representation: 'date' });

/** The calendar date in Korea at an instant (a Date, ISO string or milliseconds). */
export const seoulDate = (instant) => seoulIso(instant).slice(0, 10);

/** The HH:mm on a Korean clock at an instant. */
export const seoulTime = (instant) => seoulIso(instant).slice(11, 16);

/** The instant at which a Korean clock shows this date and HH:mm. */
export const seoulInstant = (date, time = '00:00') => new Date(`${date}T${time}:00+09:00`);

export const shiftDays = (date, days) => toDate(addDays(atNoon(date), days));

/** Keeps the day of the month, or takes the last day of a shorter month. */
export const shiftMonths = (date, months) => toDate(addMonths(atNoon(date), months));

/** Negative when `to` is earlier. */
export const daysBetween = (from, to) => differenceInCalendarDays(atNoon(to), atNoon(from));

/** 0 is Sunday. */
export const weekday = (date) => new Date(date).getUTCDay();

/** Age in full years (만 나이). */
export function ageOn(birthDate, date) {
	const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
	return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function isCalendarDate(text) {
	const milliseconds = /^\d{4}-\d{2}-\d{2}$/.test(text) ? Date.parse(text) : NaN;
	return !Number.isNaN(milliseconds) && new Date(milliseconds).toISOString().startsWith(text);
}
