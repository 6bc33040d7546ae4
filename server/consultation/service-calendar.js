import * as gazette from '@hyunbinseo/holidays-kr/all';
import { DEFAULT_SERVICE_HOURS } from '../../domain/consultation/service-hours.js';

// A year that the package does not know yet still has these. Its lunar and substitute holidays
// come from the EXTRA_HOLIDAYS setting until the package is updated.
const FIXED_HOLIDAYS = [
	'01-01',
	'03-01',
	'05-01',
	'05-05',
	'06-06',
	'07-17',
	'08-15',
	'10-03',
	'10-09',
	'12-25',
];

function isPublicHoliday(date) {
	const published = gazette[`y${date.slice(0, 4)}`];
	return published ? date in published : FIXED_HOLIDAYS.includes(date.slice(5));
}

/** The calendar that the rules in domain/consultation/service-hours.js take. */
export const serviceCalendar = ({ SERVICE_HOURS, SERVICE_DAYS, EXTRA_HOLIDAYS = [] }) => ({
	...DEFAULT_SERVICE_HOURS,
	...SERVICE_HOURS,
	...(SERVICE_DAYS && { weekdays: SERVICE_DAYS }),
	isHoliday: (date) => EXTRA_HOLIDAYS.includes(date) || isPublicHoliday(date),
});
