import nodemailer from 'nodemailer';
import { z } from 'zod';

export const settings = {
	SMTP_URL: z.url({ protocol: /^smtps?$/ }),
	MAIL_FROM: z.email(),
};

const TIMEOUT_MS = 15_000;

export function connect({ SMTP_URL, MAIL_FROM, INSURER_NAME }) {
	const transport = nodemailer.createTransport({
		url: SMTP_URL,
		connectionTimeout: TIMEOUT_MS,
		greetingTimeout: TIMEOUT_MS,
		socketTimeout: TIMEOUT_MS,
	});

	return {
		/**
		 * Resolves to false when the mail server refuses this message for good, and throws when it is worth
		 * another try. A repeat carries the same Message-ID, by which mail programs drop the copy.
		 */
		async send({ id, to, subject, text, attachments }) {
			try {
				await transport.sendMail({
					messageId: `<${id}@${MAIL_FROM.split('@')[1]}>`,
					from: { name: INSURER_NAME, address: MAIL_FROM },
					to: { address: to },
					subject,
					text,
					attachments,
				});
				return true;
			} catch (error) {
				if (error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command)) return false;
				throw error;
			}
		},
	};
}
