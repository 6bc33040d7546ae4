import { createObservable } from '@/lib/observable';

/** Everything that Home does not need. `areas` is null until it has loaded. */
export const deferred = createObservable({ areas: null });

/** Keep this the only `import()` of app code: what two of them share joins the first load. */
export async function loadDeferred() {
	const { areas } = await import('@/components/deferred');
	deferred.update({ areas });
}

/** Starts the download early. A screen that needs it tries again and reports a failure. */
export const prefetchDeferred = () => loadDeferred().catch(() => {});
