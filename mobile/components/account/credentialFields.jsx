import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/forms';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

export function LoginIdField({ form, ...props }) {
	const { t } = useTranslation('account');
	return (
		<TextField
			form={form}
			name="loginId"
			label={t('loginId')}
			autoComplete="username"
			enterKeyHint="next"
			submitBehavior="submit"
			onSubmitEditing={() => form.setFocus('password')}
			{...AS_TYPED}
			{...props}
		/>
	);
}

export function PasswordField({ isNew = false, ...props }) {
	const { t } = useTranslation('account');
	return (
		<TextField
			name="password"
			label={t(isNew ? 'newPassword' : 'password')}
			hint={isNew ? t('passwordHint') : undefined}
			autoComplete={isNew ? 'new-password' : 'current-password'}
			enterKeyHint="go"
			secureTextEntry
			{...AS_TYPED}
			{...props}
		/>
	);
}
