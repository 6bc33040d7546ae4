import { MINUTE_MS } from '@insurance-claims/domain/dates';
import { areaOf } from '@insurance-claims/domain/health/hospitals';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api, getJson } from './client';

const MATCHES_SHOWN = 6;

export const useHospitalSearch = ({ q, region }) =>
	useQuery({
		queryKey: ['hospitals', 'search', q, region],
		queryFn: ({ signal }) => getJson('/hospitals', { params: { q, region, limit: MATCHES_SHOWN }, signal }),
		enabled: Boolean(q),
		placeholderData: keepPreviousData,
		gcTime: MINUTE_MS,
	});

/** Every page, since the server cannot know which holds the nearest. */
async function fetchArea(body, signal) {
	const pages = [];
	do {
		const cursor = pages.at(-1)?.nextCursor;
		pages.push((await api.post('/hospitals/nearby', { ...body, cursor }, { signal })).data);
	} while (pages.at(-1).nextCursor);
	return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Only the rounded area leaves the device, and the reply is never stored. */
export function useHospitalsAround(position, kind) {
	const body = { ...areaOf(position), kind };
	return useQuery({
		queryKey: ['hospitals', 'around', body],
		queryFn: ({ signal }) => fetchArea(body, signal),
		staleTime: 10 * MINUTE_MS,
		gcTime: MINUTE_MS,
	});
}
