import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { downloadFile } from '@/api/files';

const downloads = () => new Directory(Paths.cache, 'downloads');

/** Another app may read a shared file after our share call returns, so it stays until this runs. */
export function clearDownloads() {
	if (downloads().exists) downloads().delete();
}

// The print and share sheets take no token, and Android shares only local files.
async function saveLocally({ path, params, name }) {
	const { bytes, type } = await downloadFile(path, { params });
	clearDownloads();
	downloads().create();
	const file = new File(downloads(), name.replace(/[\\/]/g, '-'));
	file.write(bytes);
	return { uri: file.uri, type };
}

/** Offers a file of the API, `{ path, params?, name }`, to the system's share sheet. */
export async function shareFile(source) {
	const { uri, type } = await saveLocally(source);
	await shareAsync(uri, { mimeType: type });
}

/** Shows a PDF of the API in the system's print preview. */
export async function viewPdf(source) {
	const { uri } = await saveLocally(source);
	await printAsync({ uri }).catch((error) => {
		// iOS rejects when the preview is closed without printing.
		if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
	});
}
