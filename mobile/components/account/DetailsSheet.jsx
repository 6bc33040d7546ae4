import { formatMobile } from '@insurance-claims/domain/account/credentials';
import { detailsSchema } from '@insurance-claims/domain/account/schemas';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { startOwnCheck, useChangeDetails } from '@/api/account';
import { toast } from '@/components/ui';
import {
	CheckboxField,
	FormError,
	Sheet,
	SubmitButton,
	TextField,
	useSubmit,
	useZodForm,
} from '@/components/ui/forms';
import { useFormDraft } from '@/hooks/useFormDraft';
import { CodeStep } from './CodeStep';
import { MobileField } from './IdentityCheck';

/** The form, then a code. With a new number the code goes there, which proves both the number and the person. */
export function DetailsSheet({ profile, onClose }) {
	const { t } = useTranslation('account');
	const form = useZodForm(detailsSchema, {
		mobile: formatMobile(profile.mobile),
		email: profile.email ?? '',
		address: profile.address ?? '',
		marketingConsent: profile.marketingConsent,
	});
	const { isDirty } = useFormState({ control: form.control });
	const draft = useFormDraft('personal-details', form);
	const change = useChangeDetails();
	const [check, setCheck] = useState(null);
	const [refusal, setRefusal] = useState(null);

	function close() {
		draft.clear();
		onClose();
	}

	function edit(reason) {
		setRefusal(reason);
		setCheck(null);
	}

	const sendCode = async (changes) => setCheck({ ...(await startOwnCheck(changes.mobile)), changes });

	const submission = useSubmit(form, (values) => {
		const changed = Object.entries(values).filter(([name, value]) => value !== profile[name]);
		return changed.length > 0 ? sendCode(Object.fromEntries(changed)) : close();
	});

	async function save(changes, { identityToken }) {
		await change.mutateAsync({ ...changes, identityToken });
		toast.success(t('profile.saved'));
		close();
	}

	return (
		<Sheet
			title={t(check ? 'verify.title' : 'profile.edit')}
			dirty={isDirty}
			onClose={close}
			footer={!check && <SubmitButton submission={submission} label={t('profile.submit')} />}
		>
			{check ? (
				<CodeStep
					check={check}
					onPassed={(proof) => save(check.changes, proof)}
					onResend={() => sendCode(check.changes)}
					onEdit={edit}
				/>
			) : (
				<>
					<FormError error={refusal} />
					<MobileField form={form} hint={t('profile.mobileHint')} />
					<TextField
						form={form}
						name="email"
						label={t('email')}
						optional
						inputMode="email"
						autoComplete="email"
						autoCapitalize="none"
					/>
					<TextField form={form} name="address" label={t('address')} optional autoComplete="street-address" />
					<CheckboxField
						form={form}
						name="marketingConsent"
						label={t('profile.marketingConsent')}
						hint={t('profile.marketingHint')}
					/>
				</>
			)}
		</Sheet>
	);
}
