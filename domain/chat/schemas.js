import { z } from 'zod';
import { idField, lineField, textField } from '../fields.js';
import { MAX_MESSAGE_LENGTH } from './messages.js';

const seq = z
	.int()
	.min(0)
	.max(2 ** 31 - 1);
// Without one, a message that is sent again is stored again.
const clientId = lineField(64).optional();

export const messageTextField = textField(MAX_MESSAGE_LENGTH);

export const staffMessageSchema = z.object({ clientId, text: messageTextField });

export const customerMessageSchema = z
	.object({
		clientId,
		text: messageTextField.optional(),
		mediaId: idField.optional(),
		diagnosisId: idField.optional(),
	})
	.refine((message) => [message.text, message.mediaId, message.diagnosisId].filter(Boolean).length === 1, {
		path: ['text'],
		message: 'one_of_text_image_or_report',
	});

export const joinSchema = z.object({ afterSeq: seq.optional() });
export const readSchema = z.object({ seq });
