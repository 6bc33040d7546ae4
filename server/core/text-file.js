import { createReadStream, readFileSync, statSync } from 'node:fs';
import { UsageError } from './errors.js';

export function sizeOfFile(path) {
	const file = statSync(path);
	if (file.isDirectory()) throw new UsageError(`${path} is a folder, not a file.`);
	return file.size;
}

function explain(error, path, encoding) {
	if (error.code === 'ERR_ENCODING_NOT_SUPPORTED')
		return new UsageError(`--encoding ${encoding} is not a known encoding.`);
	if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') return error;
	return new UsageError(
		`${path} is not ${encoding} text. Save it as UTF-8, or name its encoding with --encoding.`,
	);
}

/** A file's text, strictly in the named encoding. */
export function readText(path, encoding, maxBytes) {
	if (sizeOfFile(path) > maxBytes) throw new UsageError(`${path} is over ${maxBytes / 1024 / 1024} MB.`);
	try {
		return new TextDecoder(encoding, { fatal: true }).decode(readFileSync(path));
	} catch (error) {
		throw explain(error, path, encoding);
	}
}

/** The same text piece by piece, for a file of any size, and then a line break that ends its last line. */
export async function* streamText(path, encoding, onBytes) {
	try {
		const decoder = new TextDecoder(encoding, { fatal: true });
		for await (const bytes of createReadStream(path)) {
			onBytes(bytes.length);
			yield decoder.decode(bytes, { stream: true });
		}
		yield `${decoder.decode()}\n`;
	} catch (error) {
		throw explain(error, path, encoding);
	}
}
