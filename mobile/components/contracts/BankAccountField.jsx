import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useBankAccounts } from '@/api/bankAccounts';
import { BankAccountPicker } from './BankAccountPicker';

/** The picker as a form's field. With `suggest`, a customer's only verified account is picked for them. */
export function BankAccountField({ form, name = 'bankAccountId', suggest = false, ...frame }) {
	const { field, fieldState } = useController({ control: form.control, name });
	const verified = useBankAccounts().items.filter((account) => account.verified);
	const suggestion = suggest && !field.value && verified.length === 1 ? verified[0].id : null;

	useEffect(() => {
		if (suggestion) form.setValue(name, suggestion);
	}, [form, name, suggestion]);

	return (
		<BankAccountPicker value={field.value} onChange={field.onChange} error={fieldState.error} {...frame} />
	);
}
