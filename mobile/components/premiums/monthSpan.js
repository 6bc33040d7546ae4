import { addMonths } from '@insurance-claims/domain/premiums/schedule';

export const monthSpan = (format, first, last) =>
	first === last ? format.month(first) : `${format.month(first)} – ${format.month(last)}`;

/** The months that an instalment pays for. */
export const instalmentSpan = (format, { month, months }) =>
	monthSpan(format, month, addMonths(month, months - 1));
