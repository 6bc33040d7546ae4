import Bugsnag from '@bugsnag/expo';

let started = false;

/** Keeps where the code failed and drops what it was handling: messages can quote user data. */
function withoutPrivateData(event) {
	for (const error of event.errors) error.errorMessage = '';
	event.breadcrumbs = [];
	event.context = undefined;
	event.request = {};
	event.setUser();
	delete event.device.id;
}

/** Does nothing until the build is given a key. */
export function startCrashReports(apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY) {
	if (!apiKey) return;
	Bugsnag.start({
		apiKey,
		enabledBreadcrumbTypes: [],
		autoTrackSessions: false,
		onError: withoutPrivateData,
	});
	started = true;
}

export function reportCrash(error) {
	if (started) Bugsnag.notify(error);
}
