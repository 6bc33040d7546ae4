import pLimit from 'p-limit';
import sharp from 'sharp';
import { DOCUMENT_LONG_EDGE, MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '../../domain/media/limits.js';
import { Refusal } from '../core/errors.js';
import { openSpool } from './spool.js';
import { withStoredFile } from './store.js';

const PART_LIMITS = { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 1000 };

// Only these three decoders may see an upload: the others include an SVG parser.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
	operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

// Decoding takes far more memory than the upload, and a thread that file writes and passwords also need.
const inTurn = pLimit(2);

const tooLarge = () => new Refusal(413, 'image_too_large', 'The image is larger than 10 MB.');

async function reencode(bytes) {
	try {
		return await sharp(bytes, { limitInputPixels: MAX_IMAGE_PIXELS, failOn: 'error' })
			.autoOrient()
			.resize(DOCUMENT_LONG_EDGE, DOCUMENT_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
			.flatten({ background: 'white' })
			.jpeg({ quality: 85 })
			.toBuffer();
	} catch (error) {
		if (/pixel limit/.test(error.message)) {
			const message = `The image has more than ${MAX_IMAGE_PIXELS / 1e6} million pixels.`;
			throw new Refusal(422, 'too_many_pixels', message);
		}
		throw new Refusal(415, 'not_an_image', 'The file is not a readable JPEG, PNG or WebP image.');
	}
}

/** Writes the file to `spool`, and returns the other fields. */
async function readParts(request, spool) {
	// The parser would wait for ever on a connection that dropped before it started.
	if (request.raw.destroyed) throw new Refusal(400, 'invalid_input', 'The upload was cut off.');
	const fields = {};
	let file;
	try {
		for await (const part of request.parts({ limits: PART_LIMITS })) {
			if (part.type === 'field') {
				fields[part.fieldname] = part.value;
				continue;
			}
			file = part.file;
			for await (const chunk of file) await spool.append(chunk);
		}
	} catch (error) {
		// A full disk is our failure, not the sender's.
		if (error.syscall === 'write') throw error;
		if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
		throw new Refusal(400, 'invalid_input', `The upload cannot be read: ${error.message}`);
	}
	if (!file) throw new Refusal(400, 'file_missing', 'The upload has no file.');
	if (file.truncated) throw tooLarge();
	return fields;
}

async function readImage(ctx, request) {
	const spool = await openSpool(ctx);
	try {
		const fields = await readParts(request, spool);
		return await inTurn(async () => {
			const bytes = await spool.read();
			return { fields, digest: ctx.vault.digest(bytes), content: await reencode(bytes) };
		});
	} finally {
		await spool.close();
	}
}

/**
 * Takes one multipart image, re-encodes it without metadata, and stores it through `withStoredFile`.
 * `record({ file, fields, fingerprint })` saves the rows; `fingerprint` is the `content` for `once`.
 */
export async function receiveImage(ctx, request, record) {
	if (!request.isMultipart()) {
		throw new Refusal(415, 'unsupported_type', 'Send the image as multipart/form-data.');
	}
	// Far past the limit there is no need to wait for the bytes. Just past it, reading them to the end
	// lets a client that is still sending see the refusal.
	if (request.headers['content-length'] > 5 * MAX_IMAGE_BYTES) throw tooLarge();
	const { fields, digest, content } = await readImage(ctx, request);
	return withStoredFile(ctx, { content, contentType: 'image/jpeg' }, (file) =>
		record({ file, fields, fingerprint: [fields, digest] }),
	);
}
