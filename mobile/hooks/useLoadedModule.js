import { useEffect, useState } from 'react';
import { checkReachability } from '@/api/reachability';
import { useOnline } from './useOnline';

/**
 * The result of `load`, an `import()` kept out of the first load, or null until it arrives. Unlike React.lazy,
 * it waits for the connection instead of throwing when a browser cannot fetch the code.
 */
export function useLoadedModule(load, wanted = true) {
	const [loaded, setLoaded] = useState(null);
	const online = useOnline();
	useEffect(() => {
		if (wanted && !loaded) load().then(setLoaded, checkReachability);
	}, [load, wanted, loaded, online]);
	return loaded;
}
