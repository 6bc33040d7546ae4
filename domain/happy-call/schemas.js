import { z } from 'zod';
import { QUESTIONS } from './rules.js';

export const answersSchema = z.object({
	answers: z
		.array(z.boolean('answer_required'), 'answer_required')
		.length(QUESTIONS.length, 'answer_required'),
});
