import { Stack } from 'expo-router';
import { useSession } from '@/hooks/useSession';
import { AppStack } from './AppStack';

/** An unverified session reaches only verification. */
export function AuthStack() {
	const unverified = useSession().status === 'unverified';
	return (
		<AppStack>
			<Stack.Protected guard={!unverified}>
				<Stack.Screen name="login" />
				<Stack.Screen name="sign-up" />
				<Stack.Screen name="reset-password" />
			</Stack.Protected>
			<Stack.Protected guard={unverified}>
				<Stack.Screen name="verify" />
			</Stack.Protected>
		</AppStack>
	);
}
