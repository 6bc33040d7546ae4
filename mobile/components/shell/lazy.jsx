import { createElement, useEffect, useState } from 'react';
import { ErrorState, Screen } from '@/components/ui';
import { Waiting } from '@/components/ui/States';
import { deferred, loadDeferred } from '@/lib/deferred';
import { useObservable } from '@/lib/observable';
import { NotFoundScreen } from './NotFoundScreen';

// React.lazy remembers a failed download for good, and holds a finished one back for 300 ms.
function useDeferred() {
	const { areas } = useObservable(deferred);
	const [failed, setFailed] = useState(false);

	useEffect(() => {
		if (!areas && !failed) loadDeferred().catch(() => setFailed(true));
	}, [areas, failed]);

	return { areas, failed, retry: () => setFailed(false) };
}

/** A route for the screen that `components/<area>/screens.js` exports as `name`. */
export function lazyScreen(area, name) {
	return function LazyScreen() {
		const { areas, failed, retry } = useDeferred();
		if (areas) return createElement(areas[area]()[name] ?? NotFoundScreen);
		return (
			<Screen back={false}>{failed ? <ErrorState onRetry={retry} /> : <Waiting onRetry={retry} />}</Screen>
		);
	};
}

/** The same for a sheet or other part that first-load code shows. It draws nothing until loaded. */
export function lazyPart(area, name) {
	return function LazyPart(props) {
		const { areas } = useDeferred();
		return areas && createElement(areas[area]()[name], props);
	};
}

/** A part that can wait: it joins once the rest of the app has loaded behind the first screen. */
export function backgroundPart(area, name) {
	return function BackgroundPart(props) {
		const { areas } = useObservable(deferred);
		return areas && createElement(areas[area]()[name], props);
	};
}
