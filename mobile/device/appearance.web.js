import { cssVariables, PALETTES } from '@/constants/palette';

/** Sheets and alerts are drawn outside the app's root element, so the colours go on the document. */
export function applyAppearance({ scheme, language }) {
	const root = document.documentElement;
	root.lang = language;
	root.style.colorScheme = scheme;
	for (const [name, value] of Object.entries(cssVariables(PALETTES[scheme])))
		root.style.setProperty(name, value);
}

export function setWindowTitle(title) {
	document.title = title;
}
