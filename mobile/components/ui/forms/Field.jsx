import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '@/hooks/useErrorText';
import { Text } from '../Text';

/** A label above a control, and its hint or error under it. `errorParams` fill the error's text. */
export function Field({ label, optional = false, hint, error, errorParams, children }) {
	const { t } = useTranslation();
	const errorText = useErrorText();
	return (
		<View className="gap-1.5">
			{label ? (
				<Text variant="label" tone="muted" className="font-medium">
					{optional ? t('optional', { label }) : label}
				</Text>
			) : null}
			{children}
			{error ? (
				<Text variant="label" tone="danger" role="alert" aria-live="polite">
					{errorText(
						typeof error === 'string'
							? { code: error, details: errorParams }
							: { details: errorParams, ...error },
					)}
				</Text>
			) : null}
			{hint ? (
				<Text variant="label" tone="muted">
					{hint}
				</Text>
			) : null}
		</View>
	);
}
