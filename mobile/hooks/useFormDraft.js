import { useEffect } from 'react';
import { store } from '@/store';
import { formDraftCleared, formDraftSaved } from '@/store/formDraftsSlice';

/**
 * Keeps a react-hook-form's values, encrypted, through a restart of the app. Call `clear` once they are sent
 * or discarded. `name` must tell forms apart, as in `loan/<contract id>`. Not for passwords.
 */
export function useFormDraft(name, { reset, subscribe, getValues }) {
	useEffect(() => {
		const kept = store.getState().formDrafts[name];
		if (kept) reset({ ...getValues(), ...JSON.parse(kept) }, { keepDefaultValues: true });
		let lastSeen = JSON.stringify(getValues());
		return subscribe({
			formState: { values: true },
			callback({ values, defaultValues, name: field }) {
				const json = JSON.stringify(values);
				// A blur changes nothing, and an event without a field is a reset rather than the user's typing.
				if (field && json !== lastSeen) {
					const untouched = json === JSON.stringify(defaultValues);
					store.dispatch(untouched ? formDraftCleared(name) : formDraftSaved({ name, json }));
				}
				lastSeen = json;
			},
		});
	}, [name, reset, subscribe, getValues]);

	return { clear: () => store.dispatch(formDraftCleared(name)) };
}
