import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/hooks/useErrorText';
import { isCalledOff } from '@/lib/errorText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useSubmit } from './useZodForm';

/** Why a call failed. It draws nothing when the user called it off, as at the password prompt. */
export function FormError({ error }) {
	const errorText = useErrorText();
	return error && !isCalledOff(error) ? <Banner tone="danger" message={errorText(error)} /> : null;
}

/** The button of a `useSubmit`, under the reason that the last try failed. */
export function SubmitButton({ submission, needsServer = true, ...props }) {
	const { t } = useTranslation();
	const { errors } = useFormState({ control: submission.form.control });
	return (
		<>
			{Object.keys(errors).length > 0 ? (
				<Text variant="label" tone="danger" className="text-center">
					{t('checkFields')}
				</Text>
			) : (
				<FormError error={submission.error} />
			)}
			<Button needsServer={needsServer} loading={submission.pending} onPress={submission.submit} {...props} />
		</>
	);
}

/** A create or edit. It closes once `onSubmit(values)` resolves, and keeps the input if that throws. */
export function FormSheet({ form, onSubmit, onClose, submitLabel, submitProps, ...sheet }) {
	const { t } = useTranslation();
	const { isDirty } = useFormState({ control: form.control });
	const submission = useSubmit(form, async (values) => {
		await onSubmit(values);
		onClose();
	});
	return (
		<Sheet
			dirty={isDirty}
			onClose={onClose}
			footer={<SubmitButton submission={submission} label={submitLabel ?? t('save')} {...submitProps} />}
			{...sheet}
		/>
	);
}
