import { z } from 'zod';
import { choiceField, idField, wonField } from '../fields.js';
import { LOAN_KINDS, amountProblem } from './rules.js';

export const loanSchema = z.object({
	kind: choiceField(LOAN_KINDS),
	amount: wonField,
	bankAccountId: idField,
	// Only repeats what the customer was shown: the server refuses if its own figure differs.
	interest: wonField.optional(),
});

/** The form's schema, which knows the contract's limits. */
export const loanFormSchema = (kind, loan) =>
	z.object({
		amount: wonField.superRefine((amount, context) => {
			const problem = amountProblem(kind, amount, loan);
			if (problem) context.addIssue({ code: 'custom', message: problem });
		}),
		bankAccountId: loanSchema.shape.bankAccountId,
	});
