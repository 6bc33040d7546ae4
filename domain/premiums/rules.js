import { transferStates } from '../contracts/states.js';

export const paymentStates = transferStates('payment');

export const DUE_SOON_DAYS = 7;
export const MAX_MONTHS_PER_PAYMENT = 120;

export const totalOf = (instalments) => instalments.reduce((sum, { amount }) => sum + amount, 0);

export const isOverdue = ({ state, dueDate }, today) => state === 'unpaid' && dueDate < today;

/**
 * Why nothing can be paid on a contract now, or null. A debit with an unknown result holds the
 * later months too: if it failed after they were paid, a month would have been skipped.
 * @param {{ status: string }} contract
 * @param {{ state: string }[]} open Its instalments that are not paid.
 */
export function paymentBlock({ status }, open) {
	if (status === 'lapsed') return 'contract_lapsed';
	if (status !== 'active') return 'contract_not_active';
	return open.some(({ state }) => state === 'pending') ? 'payment_in_progress' : null;
}

/**
 * What happens to an open instalment on its day, or null if only the customer can pay it. No month may be
 * skipped and arrears are never taken unasked, so an earlier unpaid month holds the debit.
 * @returns {'scheduled' | 'held' | 'standingOrder' | null}
 */
export function debitPlan(contract, open, instalment, today) {
	if (contract.status !== 'active' || instalment.state !== 'unpaid' || instalment.dueDate < today)
		return null;
	if (contract.standingOrder) return 'standingOrder';
	if (!instalment.debitAccountId) return null;
	return instalment === open[0] ? 'scheduled' : 'held';
}

/** Why these months cannot be paid together, or null. `open` is oldest first. */
export function selectionProblem(open, months) {
	const picked = new Set(months);
	if (picked.size === 0) return 'months_required';
	if (open.filter(({ month }) => picked.has(month)).length < picked.size) return 'month_not_payable';
	return open.slice(0, picked.size).every(({ month }) => picked.has(month)) ? null : 'month_skipped';
}

/** Why a contract's payment details cannot be changed, or null. */
export function changeBlock({ status, nextBillMonth }) {
	if (status === 'lapsed') return 'contract_lapsed';
	if (status !== 'active' && status !== 'paidUp') return 'contract_not_active';
	return nextBillMonth ? null : 'no_premiums_left';
}

/** Whether a contract has anything to show under premium payment. */
export const hasPremiums = ({ status, cycle, overdueAmount, nextDueDate }) =>
	status !== 'terminated' && (cycle !== 'single' || overdueAmount > 0 || Boolean(nextDueDate));
