import { cleanup, configure } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { resetShellFakes } from './device';
import { resetDevice } from './phone';

/** Reads a `{ uri }` part, a file or a data URI, as a phone's networking does. */
globalThis.FormData = class extends globalThis.NodeFormData {
	append(name, value, ...rest) {
		if (!value?.uri) return super.append(name, value, ...rest);
		const bytes = value.uri.startsWith('data:')
			? Buffer.from(value.uri.split(',')[1], 'base64')
			: readFileSync(fileURLToPath(value.uri));
		return super.append(name, new Blob([bytes], { type: value.type }), value.name);
	}
};

configure({ asyncUtilTimeout: 20_000 });

// Replies of a real server arrive when they will, so they cannot be wrapped in act().
const logError = console.error;
console.error = (message, ...rest) => /not wrapped in act/.test(message) || logError(message, ...rest);

beforeEach(resetShellFakes);

afterEach(async () => {
	cleanup();
	await resetDevice();
});
