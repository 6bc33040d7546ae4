import { Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { useOpenPath } from '@/hooks/useOpenPath';
import { useSession } from '@/hooks/useSession';
import { AppStack } from './AppStack';

const AUTH_PATH = /^\/(login|sign-up|reset-password|verify)?(\?|$)/;

/** A link opened while signed out leads to its screen after the sign-in. */
function FollowFirstLink({ inside }) {
	const href = useUnstableGlobalHref();
	const openPath = useEffectEvent(useOpenPath());
	const wanted = useRef(inside || AUTH_PATH.test(href) ? null : href);
	useEffect(() => {
		if (!inside || !wanted.current) return undefined;
		// The stack swaps its screens in this same commit.
		const timer = setTimeout(() => {
			openPath(wanted.current);
			wanted.current = null;
		});
		return () => clearTimeout(timer);
	}, [inside]);
	return null;
}

/** The gates. A lock keeps the signed-in screens, hidden, so the user returns to their place. */
export function RootStack() {
	const { status } = useSession();
	const inside = status === 'signedIn' || status === 'locked';
	return (
		<View className="w-full max-w-column flex-1 self-center">
			<AppStack>
				<Stack.Protected guard={inside}>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen name="(services)" />
				</Stack.Protected>
				<Stack.Protected guard={!inside}>
					<Stack.Screen name="(auth)" />
				</Stack.Protected>
			</AppStack>
			<FollowFirstLink inside={inside} />
		</View>
	);
}
