import '../global.css';
import '@/lib/i18n';
import { SplashScreen } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';
import { SessionOverlays } from '@/components/account/SessionOverlays';
import { FirstLink } from '@/components/shell/FirstLink';
import { backgroundPart } from '@/components/shell/lazy';
import { Prefetcher } from '@/components/shell/Prefetcher';
import { RootStack } from '@/components/shell/RootStack';
import { DataProviders } from '@/context/DataProviders';
import { ThemeProvider } from '@/context/ThemeProvider';
import { startCrashReports } from '@/device/crashReports';
import { useSession } from '@/hooks/useSession';

export { RootCrashScreen as ErrorBoundary } from '@/components/shell/ScreenBoundary';

startCrashReports();
SplashScreen.preventAutoHideAsync();

const Overlays = backgroundPart('shell', 'Overlays');

// Nothing is drawn until the stored display choices and session are known, so nothing flashes.
function App() {
	const known = useSession().status !== 'loading';
	// Deferred, so that the long first render yields to the replies that are already on their way.
	const ready = useDeferredValue(known, false) && known;
	useEffect(() => {
		if (ready) SplashScreen.hideAsync();
	}, [ready]);
	if (!ready) return null;
	return (
		<ThemeProvider>
			<RootStack />
			<SessionOverlays />
			<Overlays />
			<Prefetcher />
		</ThemeProvider>
	);
}

export default function RootLayout() {
	return (
		<DataProviders>
			<App />
			<FirstLink />
		</DataProviders>
	);
}
