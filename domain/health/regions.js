import { tidyLine } from '../typed-input.js';

/** Korea's provinces and metropolitan cities. `long` holds other ways in which an address starts. */
export const REGIONS = [
	{ id: 'seoul', ko: '서울', en: 'Seoul' },
	{ id: 'gyeonggi', ko: '경기', en: 'Gyeonggi' },
	{ id: 'incheon', ko: '인천', en: 'Incheon' },
	{ id: 'busan', ko: '부산', en: 'Busan' },
	{ id: 'daegu', ko: '대구', en: 'Daegu' },
	{ id: 'gwangju', ko: '광주', en: 'Gwangju' },
	{ id: 'daejeon', ko: '대전', en: 'Daejeon' },
	{ id: 'ulsan', ko: '울산', en: 'Ulsan' },
	{ id: 'sejong', ko: '세종', en: 'Sejong' },
	{ id: 'gangwon', ko: '강원', en: 'Gangwon' },
	{ id: 'chungbuk', ko: '충북', en: 'Chungbuk', long: ['충청북도', 'chungcheongbuk'] },
	{ id: 'chungnam', ko: '충남', en: 'Chungnam', long: ['충청남도', 'chungcheongnam'] },
	{ id: 'jeonbuk', ko: '전북', en: 'Jeonbuk', long: ['전라북도', 'jeollabuk'] },
	{ id: 'jeonnam', ko: '전남', en: 'Jeonnam', long: ['전라남도', 'jeollanam'] },
	{ id: 'gyeongbuk', ko: '경북', en: 'Gyeongbuk', long: ['경상북도', 'gyeongsangbuk'] },
	{ id: 'gyeongnam', ko: '경남', en: 'Gyeongnam', long: ['경상남도', 'gyeongsangnam'] },
	{ id: 'jeju', ko: '제주', en: 'Jeju' },
];

export const REGION_IDS = REGIONS.map(({ id }) => id);

const named = (word) =>
	REGIONS.find(({ id, ko, long = [] }) => [id, ko, ...long].some((name) => word.startsWith(name)))?.id;

/** The region of an address, or null. It stands first in Korean and last in English. */
export function regionOf(address) {
	const words =
		tidyLine(address)
			.toLowerCase()
			.match(/\p{L}+/gu) ?? [];
	const candidates = /[가-힣]/.test(words[0]) ? words.slice(0, 1) : words.reverse();
	return candidates.map(named).find(Boolean) ?? null;
}
