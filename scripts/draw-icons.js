// Draws the app's icon, splash and notification pictures into mobile/assets/. Run it after changing the mark.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { MOBILE } from './expo-export.js';

const BLUE = '#0A6FE0';
const SHIELD = 'M50 4C62 13 75 17 88 18V50C88 73 72 88 50 97C28 88 12 73 12 50V18C25 17 38 13 50 4Z';
const PULSE = 'M26 52H38L45 35L55 67L62 52H74';

/** A shield with a pulse cut out of it. `share` is how much of the picture it fills. */
function picture({ share, colour = '#FFFFFF', ground = 'none', radius = 0 }) {
	const margin = (1 - share) * 50;
	return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
		<mask id="pulse">
			<path d="${SHIELD}" fill="#FFF"/>
			<path d="${PULSE}" fill="none" stroke="#000" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/>
		</mask>
		<rect width="100" height="100" rx="${radius}" fill="${ground}"/>
		<g transform="translate(${margin} ${margin}) scale(${share})">
			<rect width="100" height="100" fill="${colour}" mask="url(#pulse)"/>
		</g>
	</svg>`;
}

const PICTURES = {
	icon: [1024, { share: 0.64, ground: BLUE }],
	// Android crops this one to any shape, and keeps only its middle.
	'adaptive-icon': [1024, { share: 0.46 }],
	splash: [512, { share: 1, colour: BLUE }],
	notification: [96, { share: 0.92 }],
	favicon: [48, { share: 0.76, ground: BLUE, radius: 22 }],
};

const folder = join(MOBILE, 'assets');
mkdirSync(folder, { recursive: true });
for (const [name, [size, look]] of Object.entries(PICTURES)) {
	await sharp(Buffer.from(picture(look)))
		.resize(size)
		.png({ palette: true })
		.toFile(join(folder, `${name}.png`));
}
