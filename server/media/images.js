import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../core/errors.js';
import { withStoredFile } from './store.js';

export const MAX_IMAGE_BYTES = 10_485_760;
const MAX_PIXELS = 64_000_000;
const LONGEST_SIDE = 3000;

// Only these three decoders may see an upload: the others include an SVG parser.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
	operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

// Decoding takes far more memory than the upload, and a thread that file writes and passwords also need.
const inTurn = pLimit(2);

async function reencode(bytes) {
	try {
		return await sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error' })
			.autoOrient()
			.resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
			.flatten({ background: 'white' })
			.jpeg({ quality: 85 })
			.toBuffer();
	} catch (error) {
		if (/pixel limit/.test(error.message)) {
			throw new Refusal(
				422,
				'too_many_pixels',
				`The image has more than ${MAX_PIXELS / 1e6} million pixels.`,
			);
		}
		throw new Refusal(415, 'not_an_image', 'The file is not a readable JPEG, PNG or WebP image.');
	}
}

async function readParts(request) {
	if (!request.isMultipart())
		throw new Refusal(415, 'unsupported_type', 'Send the image as multipart/form-data.');
	const fields = {};
	let bytes;
	try {
		for await (const part of request.parts({
			limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 1000 },
		})) {
			if (part.type === 'file') bytes = await part.toBuffer();
			else fields[part.fieldname] = part.value;
		}
	} catch (error) {
		if (error.code === 'FST_REQ_FILE_TOO_LARGE')
			throw new Refusal(413, 'image_too_large', 'The image is larger than 10 MB.');
		throw new Refusal(400, 'invalid_input', `The upload cannot be read: ${error.message}`);
	}
	if (!bytes) throw new Refusal(400, 'file_missing', 'The upload has no file.');
	return { fields, bytes };
}

/**
 * Takes one multipart image, re-encodes it without metadata, and stores it through `withStoredFile`.
 * `record({ file, fields, fingerprint })` saves the rows; `fingerprint` is the `content` for `once`.
 */
export async function receiveImage(ctx, request, record) {
	const { fields, bytes } = await readParts(request);
	const fingerprint = [fields, ctx.vault.digest(bytes)];
	const content = await inTurn(() => reencode(bytes));
	return withStoredFile(ctx, { content, contentType: 'image/jpeg' }, (file) =>
		record({ file, fields, fingerprint }),
	);
}
