import { payingLines } from './counting.js';
import { plainName } from './riders/parts.js';

export const EVENTS = ['cancer', 'illness', 'accident', 'death'];
export const MAX_STAY_DAYS = 365;

/** The days of a stay that a rider pays for, as far as its name says: (4일이상), (1일-120일), 180일한도. */
export function paidDays(name, days) {
	const text = plainName(name);
	const number = (pattern) => Number(pattern.exec(text)?.[1]);
	const first = number(/(\d+)일이상/) || number(/(\d+)일초과/) + 1 || number(/(\d+)일?[-~]\d{2,3}/) || 1;
	const most =
		number(/(\d+)일한/) || number(/\((\d{2,3})일\)/) || number(/\d+일?[-~](\d{2,3})/) - first + 1 || Infinity;
	return Math.max(0, Math.min(days - first + 1, most));
}

function categoriesOf({ event, days, operation }) {
	if (event === 'death') return ['death'];
	return [event === 'cancer' && 'cancer', days > 0 && 'hospital', operation && 'surgery', 'medical'].filter(
		Boolean,
	);
}

/** A narrow line that this event could set off, depending on the exact diagnosis or treatment. */
function mightApply(line, { event }, cause, categories) {
	if (!line.live || (line.cause !== 'any' && line.cause !== cause)) return false;
	if (event === 'cancer' && line.topic && line.topic !== 'cancer') return false;
	if (event === 'illness' && line.topic === 'cancer') return false;
	if (line.category === 'disability') return event === 'accident';
	if (line.alsoDisability && event === 'accident') return true;
	if (line.category === 'other') {
		return event === 'accident' ? line.cause === 'accident' : event === 'illness' && line.topic !== null;
	}
	return categories.includes(line.category) && (line.scope === 'narrow' || line.scope === 'unclear');
}

/**
 * What a report's lines would pay for one event. Indemnity stays out of the total: it depends on the bill.
 * @param {{ event: string, days?: number, operation?: boolean, byAccident?: boolean }} scenario
 */
export function estimatePayout(lines, scenario) {
	const { event, days = 0, byAccident = false } = scenario;
	const cause = event === 'accident' || (event === 'death' && byAccident) ? 'accident' : 'illness';
	const categories = categoriesOf(scenario);
	const paying = payingLines(lines, cause).filter((line) => categories.includes(line.category));
	const payments = paying
		.filter((line) => line.category !== 'medical')
		.map((line) => {
			const paid = line.basis === 'perDay' ? paidDays(line.name, days) : null;
			return { line, days: paid, amount: line.amount * (paid ?? 1) };
		})
		.sort((a, b) => b.amount - a.amount);
	return {
		total: payments.reduce((sum, payment) => sum + payment.amount, 0),
		payments,
		indemnity: paying.find((line) => line.category === 'medical') ?? null,
		mightApply: lines.filter((line) => mightApply(line, scenario, cause, categories)),
	};
}
