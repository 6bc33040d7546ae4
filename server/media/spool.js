import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';

const PIECE_BYTES = 65_536;

/**
 * Holds an upload on disk while it arrives and waits its turn, so that memory does not grow with the
 * number of uploads. The file has no name and its key is only in memory: a crash leaves nothing.
 */
export async function openSpool(ctx) {
	await mkdir(ctx.settings.DATA_DIR, { recursive: true });
	const path = join(ctx.settings.DATA_DIR, `upload-${randomUUID()}`);
	const file = await open(path, 'wx+', 0o600);
	await rm(path);
	const cipherArguments = ['aes-256-ctr', randomBytes(32), randomBytes(16)];
	const cipher = createCipheriv(...cipherArguments);
	let size = 0;

	return {
		async append(chunk) {
			await file.writeFile(cipher.update(chunk));
			size += chunk.length;
		},
		/** Decrypts piece by piece into one buffer: each large one lingers until a full garbage collection. */
		async read() {
			const decipher = createDecipheriv(...cipherArguments);
			const { buffer } = await file.read(Buffer.allocUnsafe(size), 0, size, 0);
			for (let at = 0; at < size; at += PIECE_BYTES) {
				decipher.update(buffer.subarray(at, at + PIECE_BYTES)).copy(buffer, at);
			}
			return buffer;
		},
		close: () => file.close(),
	};
}
