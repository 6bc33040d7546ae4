import { QUESTIONS } from '@insurance-claims/domain/happy-call/rules';
import { answersSchema } from '@insurance-claims/domain/happy-call/schemas';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAnswerHappyCall } from '@/api/happyCalls';
import { ChipGroup, Text } from '@/components/ui';
import { Field, FormSheet, useZodForm } from '@/components/ui/forms';

function Question({ form, index }) {
	const { t } = useTranslation('happy-call');
	const { field, fieldState } = useController({ control: form.control, name: `answers.${index}` });
	const question = t(`questions.${QUESTIONS[index]}`);
	const options = [
		{ value: true, label: t('common:yes') },
		{ value: false, label: t('common:no') },
	];
	return (
		<Field error={fieldState.error}>
			<Text>{`${index + 1}. ${question}`}</Text>
			<ChipGroup label={question} options={options} value={field.value} onChange={field.onChange} />
		</Field>
	);
}

export function QuestionsSheet({ call, onClose }) {
	const { t } = useTranslation('happy-call');
	const form = useZodForm(answersSchema, { answers: QUESTIONS.map(() => null) });
	const answer = useAnswerHappyCall(call.id);
	return (
		<FormSheet
			title={call.productName}
			submitLabel={t('submit')}
			form={form}
			onSubmit={answer.mutateAsync}
			onClose={onClose}
		>
			<Text variant="label" tone="muted">
				{t('answerFreely')}
			</Text>
			{QUESTIONS.map((question, index) => (
				<Question key={question} form={form} index={index} />
			))}
		</FormSheet>
	);
}
