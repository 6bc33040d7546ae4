import { z } from 'zod';
import { optional } from '../fields.js';
import { MEASURE_NAMES, MEASURES, readMeasure, roundMeasure } from './readings.js';

const measureField = (name) =>
	z
		.union([z.number(), z.string().max(30, 'not_a_number')], { error: 'not_a_number' })
		.transform((typed, context) => {
			const { min, max } = MEASURES[name];
			const value = typeof typed === 'string' ? readMeasure(name, typed) : typed;
			if (value === null) context.addIssue({ code: 'custom', message: 'not_a_number' });
			else if (value < min || value > max) {
				context.addIssue({ code: 'custom', message: 'out_of_range', params: { min, max } });
			}
			return value === null ? z.NEVER : roundMeasure(name, value);
		});

function checkPressure({ systolic, diastolic }, context) {
	const refuse = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
	if ((systolic == null) !== (diastolic == null)) {
		refuse(systolic == null ? 'systolic' : 'diastolic', 'pressure_needs_both');
	} else if (systolic != null && systolic <= diastolic) refuse('diastolic', 'pressure_reversed');
}

/** Every measure, null where it was left blank. Goals take the same form. */
export const measuresSchema = z
	.strictObject(
		Object.fromEntries(MEASURE_NAMES.map((name) => [name, optional(measureField(name)).default(null)])),
	)
	.superRefine(checkPressure);

export const readingSchema = measuresSchema.refine(
	(reading) => MEASURE_NAMES.some((name) => reading[name] !== null),
	{ path: ['steps'], message: 'reading_empty' },
);
