import { Stack } from 'expo-router';
import { View } from 'react-native';
import { useSession } from '@/hooks/useSession';
import { AppStack } from './AppStack';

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
		</View>
	);
}
