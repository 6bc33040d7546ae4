import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { useTheme } from '@/hooks/useTheme';

/** Pull to refresh. It spins only for a pull, not for refetches in the background. */
export function useRefreshControl(onRefresh) {
	const { colours } = useTheme();
	const online = useOnline();
	const [refreshing, setRefreshing] = useState(false);
	if (!onRefresh) return undefined;

	async function refresh() {
		setRefreshing(true);
		await onRefresh();
		setRefreshing(false);
	}

	return (
		<RefreshControl
			refreshing={refreshing && online}
			onRefresh={refresh}
			tintColor={colours.muted}
			colors={[colours.link]}
			progressBackgroundColor={colours.card}
		/>
	);
}
