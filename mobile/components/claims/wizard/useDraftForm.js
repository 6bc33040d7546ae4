import { draftFields, stepSchema } from '@insurance-claims/domain/claims/schemas';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useZodForm } from '@/components/ui/forms';
import { useFormat } from '@/hooks/useFormat';

/** The form of one step. Each value that can be read goes to `save` as it is typed. */
export function useDraftForm(draft, names, { contract, save }) {
	const today = useFormat().today();
	const values = Object.fromEntries(names.map((name) => [name, draft[name] ?? '']));
	// Another device's edits show, but never in a field that was typed in here.
	const form = useZodForm(stepSchema(names, { contract, today }), values, {
		values,
		resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true, keepIsSubmitted: true },
	});

	const onChange = useEffectEvent(({ name, values: typed }) => {
		const read = draftFields[name]?.safeParse(typed[name]);
		if (read?.success && read.data !== (draft[name] ?? null)) save({ [name]: read.data });
	});
	// Before the fields' own effects, one of which suggests the only bank account.
	useLayoutEffect(
		() => form.subscribe({ formState: { values: true }, callback: (state) => onChange(state) }),
		[form],
	);

	return form;
}
