import { Stack } from 'expo-router';
import { ScreenBoundary } from './ScreenBoundary';

const SCREEN_OPTIONS = { headerShown: false };
const withBoundary = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

/** Every stack of the app. Screens draw their own header, which wraps at large text. */
export function AppStack({ children }) {
	return (
		<Stack screenOptions={SCREEN_OPTIONS} screenLayout={withBoundary}>
			{children}
		</Stack>
	);
}
