// Bugsnag's Expo client runs only on phones.
export function startCrashReports() {}

export function reportCrash() {}
