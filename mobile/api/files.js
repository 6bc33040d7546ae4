import { useQuery } from '@tanstack/react-query';
import { Buffer } from 'buffer';
import { api } from '@/api/client';

/** Fetches a file that needs the customer's token. Takes a path with or without the `/api` base. */
export async function downloadFile(path, { params, signal } = {}) {
	const { data, headers } = await api.get(path.replace(/^\/api\//, '/'), {
		params,
		signal,
		responseType: 'arraybuffer',
	});
	return { bytes: new Uint8Array(data), type: headers['content-type'].split(';')[0] };
}

export const mediaKey = (mediaId) => ['media', mediaId];

/** An uploaded image as a data URI, which keeps it out of the system's unencrypted image cache. */
export const useMedia = (mediaId) =>
	useQuery({
		queryKey: mediaKey(mediaId),
		staleTime: Infinity,
		async queryFn({ signal }) {
			const { bytes, type } = await downloadFile(`/media/${mediaId}`, { signal });
			return `data:${type};base64,${Buffer.from(bytes).toString('base64')}`;
		},
	});
