import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's own browser, so that nothing is downloaded. */
export function chromiumPath() {
	const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
		NAMES.map((name) => join(folder, name)),
	);
	const path = process.env.CHROMIUM_PATH ?? onPath.find((candidate) => existsSync(candidate));
	if (!path) throw new Error('Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome program.');
	return path;
}

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
