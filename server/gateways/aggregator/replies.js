import { z } from 'zod';
import { dateField, lineField, MAX_WON, optional } from '../../../domain/fields.js';

// Numbers and booleans may arrive as strings, and an empty optional field is left out.
const text = (max) =>
	z.preprocess((value) => (typeof value === 'number' ? String(value) : value), lineField(max));
const flag = z.union([z.boolean(), z.stringbool()]);
const amount = z
	.union([
		z.number(),
		z
			.string()
			.trim()
			.regex(/^\d+(\.\d+)?$/)
			.transform(Number),
	])
	.pipe(z.number().min(0).max(MAX_WON))
	.transform(Math.floor);
const twoDigits = text(2).transform((code) => code.padStart(2, '0'));

const STATUSES = { '02': 'active', '04': 'lapsed', '05': 'matured', '06': 'terminated' };
const status = twoDigits.pipe(z.enum(Object.keys(STATUSES))).transform((code) => STATUSES[code]);

const CYCLES = { '1M': 'monthly', '3M': 'quarterly', '6M': 'halfYearly', '1Y': 'yearly', 99: 'single' };
const cycle = text(2)
	.pipe(z.enum(Object.keys(CYCLES)))
	.transform((code) => CYCLES[code]);

// Any day of the year 9999 means whole life, and insurers do not agree on which.
const date = text(10)
	.transform((day) => (day.startsWith('9999') ? '99991231' : day))
	.pipe(dateField);
const currency = optional(lineField(3).toUpperCase());

export const envelope = z.looseObject({
	rsp_code: text(5).transform((code) => code.padStart(5, '0')),
	search_timestamp: optional(text(30)),
	next_page: optional(text(1000)),
});

export const tokenReply = z.object({ access_token: text(4000), refresh_token: optional(text(4000)) });

export const policyItem = z.object({
	insu_num: text(100),
	is_consent: flag,
	prod_name: text(300),
	insu_status: status,
});

export const basicReply = z.object({
	is_renewable: optional(flag),
	issue_date: optional(date),
	exp_date: optional(date),
	currency_code: currency,
	insured_list: z
		.array(z.object({ insured_no: text(20), insured_name: text(100) }))
		.min(1)
		.max(20),
});

export const paymentReply = z.object({
	pay_cycle: cycle,
	pay_amt: amount,
	pay_end_date: optional(date),
	currency_code: currency,
});

export const coverageItem = z.object({
	coverage_code: optional(text(20)),
	coverage_name: text(300),
	coverage_amt: amount,
	status: optional(status),
	start_date: optional(date),
	end_date: optional(date),
});
