import { z } from 'zod';
import { choiceField, lineField } from '../fields.js';
import { HOSPITAL_KINDS, isRounded, KOREA } from './hospitals.js';
import { REGION_IDS } from './regions.js';

export const MAX_DIRECTORY_ROWS = 500_000;
export const IMPORT_BATCH_ROWS = 1000;

const inKorea = ({ min, max }) => {
	const error = `must be a number from ${min} to ${max}`;
	return z.number({ error }).min(min, error).max(max, error).nullable();
};

/** A directory entry. One without a position can be searched for but is never nearby. */
export const hospitalSchema = z
	.strictObject({
		id: lineField(100),
		name: lineField(200),
		kind: choiceField(HOSPITAL_KINDS),
		address: lineField(300),
		region: z.enum(REGION_IDS, { error: 'must start with a province or city, such as 서울특별시' }),
		phone: z
			.string()
			.regex(/^\d[\d-]{6,14}$/, 'must be a phone number, such as 02-123-4567')
			.nullable(),
		latitude: inKorea(KOREA.latitude),
		longitude: inKorea(KOREA.longitude),
	})
	.refine(({ latitude, longitude }) => (latitude === null) === (longitude === null), {
		path: ['longitude'],
		message: 'must be given together with the latitude',
	});

const roundedDegrees = (limit) => z.number().min(-limit).max(limit).refine(isRounded, 'position_too_exact');

export const areaSchema = z.object({ latitude: roundedDegrees(90), longitude: roundedDegrees(180) });
