import { noteField } from '@insurance-claims/domain/health/application-schemas';
import { z } from 'zod';
import { useAnswerQuestion, useChangeApplication } from '@/api/health';
import { Banner, Card, Text } from '@/components/ui';
import { FormSheet, TextField, useZodForm } from '@/components/ui/forms';
import { Emergency } from '../Emergency';
import { AnswerFields } from '../form/AnswerFields';
import { ServiceSheet } from '../form/ServiceSheet';
import { firstAnswers, formSchema, reusableAnswers } from '../form/values';
import { useHealthText } from '../useHealthText';

function ChangeForm({ application, service, onClose }) {
	const { t, format } = useHealthText();
	const answers = { ...firstAnswers(service), ...reusableAnswers(application, format.today()) };
	const form = useZodForm(formSchema(service, format.today()), { answers, note: application.note });
	const change = useChangeApplication(application.id);
	return (
		<FormSheet title={t('application.change')} form={form} onSubmit={change.mutateAsync} onClose={onClose}>
			{application.appointment ? (
				<Banner tone="warning" message={t('application.changeWarning')} />
			) : (
				<Emergency />
			)}
			<AnswerFields form={form} service={service} />
		</FormSheet>
	);
}

export function ChangeSheet({ application, onClose }) {
	return (
		<ServiceSheet serviceId={application.serviceId} onClose={onClose}>
			{(service) => <ChangeForm application={application} service={service} onClose={onClose} />}
		</ServiceSheet>
	);
}

const answerSchema = z.object({ text: noteField });

export function AnswerSheet({ application, onClose }) {
	const { t } = useHealthText();
	const form = useZodForm(answerSchema, { text: '' });
	const answer = useAnswerQuestion(application.id);
	return (
		<FormSheet
			title={t('application.question')}
			submitLabel={t('application.sendAnswer')}
			form={form}
			onSubmit={answer.mutateAsync}
			onClose={onClose}
		>
			<Card>
				<Text>{application.question}</Text>
			</Card>
			<TextField form={form} name="text" label={t('timeline.answer')} multiline />
		</FormSheet>
	);
}
