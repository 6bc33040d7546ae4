import { daysBetween, shiftMonths } from '../dates.js';
import { tidyLine } from '../typed-input.js';

/** What a person could really measure. These catch slips of the finger and judge nobody's health. */
export const MEASURES = {
	steps: { min: 0, max: 100_000, decimals: 0, units: /(걸음|보|steps?)$/ },
	weightKg: { min: 20, max: 300, decimals: 1, units: /(kg|킬로그램|킬로)$/ },
	systolic: { min: 60, max: 260, decimals: 0, units: /mmhg$/ },
	diastolic: { min: 30, max: 160, decimals: 0, units: /mmhg$/ },
	sleepHours: { min: 0, max: 24, decimals: 2, units: /(시간|hours?|h)$/ },
};

export const MEASURE_NAMES = Object.keys(MEASURES);

/** What a chart can show, and the measures that it draws. */
export const METRICS = {
	steps: ['steps'],
	weight: ['weightKg'],
	pressure: ['systolic', 'diastolic'],
	sleep: ['sleepHours'],
};

/** Weight and blood pressure start without a goal: the app does not say what they should be. */
export const FIRST_GOALS = { steps: 7000, weightKg: null, systolic: null, diastolic: null, sleepHours: 7 };

export const READING_YEARS = 10;

export const readingDates = (today) => ({ min: shiftMonths(today, -12 * READING_YEARS), max: today });

export const roundMeasure = (name, value) => Number(value.toFixed(MEASURES[name].decimals));

const CLOCK = /^(\d{1,2})(?::|시간|h)([0-5]?\d)(?:분|min|m)?$/;

function readCount(text) {
	if (/^-?\d{1,3}([,.]\d{3})+$/.test(text)) return Number(text.replace(/[,.]/g, ''));
	const [, count, unit] = /^(-?\d+|\d+\.\d+(?=\D))(만|천)?$/.exec(text) ?? [];
	return count ? Number(count) * ({ 만: 1e4, 천: 1e3 }[unit] ?? 1) : null;
}

// Some keypads offer a comma as the only decimal mark.
const readDecimal = (text) => (/^-?\d+(\.\d*|,\d{1,2})?$/.test(text) ? Number(text.replace(',', '.')) : null);

/** A number from `7,000보`, `1만`, `68.5kg`, `68,5` or `7시간 30분`, or null. */
export function readMeasure(name, text) {
	const line = tidyLine(text).toLowerCase().replaceAll(' ', '');
	const clock = name === 'sleepHours' && CLOCK.exec(line);
	if (clock) return Number(clock[1]) + Number(clock[2]) / 60;
	const bare = line.replace(MEASURES[name].units, '');
	return name === 'steps' ? readCount(bare) : readDecimal(bare);
}

/** Days checked in without a gap. A run stays alive until a whole day is missed. */
export const streakOn = ({ runFrom, runTo }, today) =>
	runTo && daysBetween(runTo, today) <= 1 ? daysBetween(runFrom, runTo) + 1 : 0;
