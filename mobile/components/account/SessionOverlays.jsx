import { View } from 'react-native';
import { backgroundPart, lazyPart, lazyScreen } from '@/components/shell/lazy';
import { useSession } from '@/hooks/useSession';

const LockScreen = lazyScreen('account', 'LockScreen');
const PasswordPrompt = lazyPart('account', 'PasswordPrompt');
const Workers = backgroundPart('account', 'Workers');

/** Keeps private screens out of the app switcher. A modal draws over the root, so it renders its own. */
export function ModalOverlays() {
	const { status, covered } = useSession();
	return (
		status === 'signedIn' && covered && <View testID="cover" className="absolute inset-0 bg-background" />
	);
}

export function SessionOverlays() {
	const { status, answerPasswordPrompt } = useSession();
	return (
		<>
			{status === 'signedIn' && <Workers />}
			{status === 'locked' && (
				<View className="absolute inset-0 bg-background">
					<View className="w-full max-w-column flex-1 self-center">
						<LockScreen />
					</View>
				</View>
			)}
			{answerPasswordPrompt && <PasswordPrompt onAnswer={answerPasswordPrompt} />}
			<ModalOverlays />
		</>
	);
}
