/** The six categories that have a target, in the order that every view shows them. */
export const CATEGORIES = ['death', 'cancer', 'hospital', 'surgery', 'disability', 'medical'];

/** How each category's amount is paid. */
export const BASIS = {
	death: 'lumpSum',
	cancer: 'lumpSum',
	hospital: 'perDay',
	surgery: 'perEvent',
	disability: 'lumpSum',
	medical: 'indemnity',
	other: 'lumpSum',
};

/** What a customer can say that a line pays for. The classifier adds `unclear`. */
export const SCOPES = ['any', 'illness', 'accident', 'narrow'];

export const POLICY_STATUSES = ['active', 'paidUp', 'lapsed', 'matured', 'terminated', 'pendingConfirmation'];

/** `enough`, `short` or `none`. A target of 0 is met by no cover at all. */
export function standing({ held, gap }) {
	if (gap === 0) return 'enough';
	return held === 0 ? 'none' : 'short';
}

/** How much of its own target a category holds, from 0 to 1. */
export const shareOfTarget = ({ held, recommended }) => (held >= recommended ? 1 : held / recommended);

export const countEnough = (perCategory) => perCategory.filter(({ gap }) => gap === 0).length;
