import { withChanges } from '@insurance-claims/domain/home/preferences';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api, getJson } from './client';
import { queryClient, refreshAreas } from './queryClient';

export const preferencesKey = ['preferences'];

const savesUnderWay = () => queryClient.isMutating({ mutationKey: preferencesKey });

export const usePreferences = (options) =>
	useQuery({
		queryKey: preferencesKey,
		queryFn: ({ signal }) => getJson('/me/preferences', { signal }),
		meta: { persist: true },
		...options,
	});

/** The preferences as last loaded, if they have been, without asking the server. */
export const useKnownPreferences = () => usePreferences({ enabled: false }).data;

/** For a reply that carries the preferences, as Home's does. A change being saved is newer, and stays. */
export function seedPreferences(preferences) {
	if (savesUnderWay() === 0) queryClient.setQueryData(preferencesKey, preferences);
}

/** `mutate(changes)` shows the changes at once, saves them in order, and puts the old values back on failure. */
export const useUpdatePreferences = (options) =>
	useMutation({
		mutationKey: preferencesKey,
		scope: { id: 'preferences' },
		mutationFn: async (changes) => (await api.patch('/me/preferences', changes)).data,
		async onMutate(changes) {
			await queryClient.cancelQueries({ queryKey: preferencesKey });
			const before = queryClient.getQueryData(preferencesKey);
			if (before) queryClient.setQueryData(preferencesKey, withChanges(before, changes));
			return before;
		},
		onSettled(saved, error, changes, before) {
			const restored = Object.fromEntries(Object.keys(changes).map((name) => [name, before?.[name]]));
			if (error && before) queryClient.setQueryData(preferencesKey, (now) => now && { ...now, ...restored });
			if (savesUnderWay() > 1) return;
			if (saved) queryClient.setQueryData(preferencesKey, saved);
			refreshAreas(error ? preferencesKey : []);
		},
		...options,
	});
