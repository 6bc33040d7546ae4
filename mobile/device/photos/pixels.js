import { maskPixels } from '@insurance-claims/domain/claims/mask';
import { fitWithin } from '@insurance-claims/domain/media/limits';
import { Buffer } from 'buffer';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import jpeg from 'jpeg-js';

const JPEG_PREFIX = 'data:image/jpeg;base64,';

// jpeg-js returns its result through the global, which Hermes lacks.
globalThis.Buffer ??= Buffer;

/** Deletes the picker's copy in the cache folder. The album's own photo is untouched. */
export function discardOriginal({ uri }) {
	const file = new File(uri);
	if (file.exists) file.delete();
}

/** A pick that the app did not live to finish leaves the camera's file, under a name that it never learns. */
export function discardLeftovers() {
	const folder = new Directory(Paths.cache, 'ImagePicker');
	if (folder.exists) folder.delete();
}

/** Loading applies the EXIF orientation, and saving drops the metadata and converts HEIC. */
export async function encodeUpright({ uri }, longEdge) {
	const context = ImageManipulator.manipulate(uri);
	const held = [context];
	try {
		// The picker's width and height may be those of the photo lying on its side.
		const upright = await context.renderAsync();
		held.push(upright);
		const fitted = await context.resize(fitWithin(upright, longEdge)).renderAsync();
		held.push(fitted);
		const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
		discardOriginal(saved);
		return { uri: JPEG_PREFIX + saved.base64, width: saved.width, height: saved.height };
	} finally {
		held.forEach((object) => object.release());
	}
}

/** expo-image-manipulator cannot draw on a phone, so the pixels are overwritten here. */
export async function burnMask(photo, mask) {
	// This holds the JavaScript thread for seconds, so let the caller's progress indicator draw first.
	await new Promise((resolve) => setTimeout(resolve, 50));
	const bytes = Buffer.from(photo.uri.slice(JPEG_PREFIX.length), 'base64');
	const { data, width, height } = jpeg.decode(bytes, { useTArray: true });
	const { left, top, right, bottom } = maskPixels(mask, { width, height });
	for (let row = top; row < bottom; row += 1) {
		data.fill(0, (row * width + left) * 4, (row * width + right) * 4);
	}
	return JPEG_PREFIX + jpeg.encode({ data, width, height }, 85).data.toString('base64');
}

/** React Native's networking reads a data URI on both platforms. */
export const formPart = ({ uri }) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
