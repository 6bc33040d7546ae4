import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePreferences } from '@/api/preferences';
import { QueryView, Screen, Text } from '@/components/ui';

/** The frame of both editors. `children` is a function of the preferences. */
export function EditorScreen({ title, hint, children }) {
	const preferences = usePreferences();
	return (
		// Here rather than at the app's root, which keeps gesture-handler out of the first load.
		<GestureHandlerRootView>
			<Screen title={title}>
				<Text variant="label" tone="muted">
					{hint}
				</Text>
				<QueryView query={preferences}>{children}</QueryView>
			</Screen>
		</GestureHandlerRootView>
	);
}
