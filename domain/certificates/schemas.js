import { z } from 'zod';
import { choiceField, idField, optional } from '../fields.js';
import { LANGUAGES } from '../languages.js';
import { CERTIFICATE_NEEDS, CERTIFICATE_TYPES, DELIVERIES } from './rules.js';

const yearField = z
	.union([z.number(), z.string()], 'invalid_year')
	.transform(Number)
	.pipe(z.int('invalid_year').min(1950, 'invalid_year').max(9999, 'invalid_year'));

export const certificateSchema = z
	.object({
		type: choiceField(CERTIFICATE_TYPES),
		contractId: optional(idField),
		year: optional(yearField),
		delivery: choiceField(DELIVERIES),
		language: choiceField(LANGUAGES).default('ko'),
	})
	.superRefine(({ type, contractId, year }, context) => {
		const needs = CERTIFICATE_NEEDS[type];
		const require = (field) => context.addIssue({ code: 'custom', message: 'required', path: [field] });
		if (needs.contract === 'required' && !contractId) require('contractId');
		if (needs.year === 'required' && !year) require('year');
	})
	.transform((request) => {
		const needs = CERTIFICATE_NEEDS[request.type];
		return {
			...request,
			contractId: needs.contract === 'none' ? null : (request.contractId ?? null),
			year: needs.year === 'none' ? null : (request.year ?? null),
		};
	});
