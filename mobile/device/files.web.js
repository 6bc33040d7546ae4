import { downloadFile } from '@/api/files';

const KEEP_LINK_MS = 60_000;

export function clearDownloads() {}

/** A browser saves the file; its own viewer then shows, prints and shares it. */
export async function shareFile({ path, params, name }) {
	const { bytes, type } = await downloadFile(path, { params });
	const href = URL.createObjectURL(new Blob([bytes], { type }));
	Object.assign(document.createElement('a'), { href, download: name }).click();
	setTimeout(() => URL.revokeObjectURL(href), KEEP_LINK_MS);
}

export const viewPdf = shareFile;
