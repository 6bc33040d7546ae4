import { DAY_MS, seoulDate } from '../dates.js';

const DRAFT_NOTICE_DAYS = 23;
const DRAFT_LIFE_DAYS = 30;
const NOTICE_PERIOD_DAYS = DRAFT_LIFE_DAYS - DRAFT_NOTICE_DAYS;

const daysFrom = (instant, days) => new Date(new Date(instant).getTime() + days * DAY_MS);

/** Drafts last changed at or before this instant are due their notice. */
export const noticeCutoff = (now) => daysFrom(now, -DRAFT_NOTICE_DAYS);

/**
 * Drafts whose notice went out at or before this instant may be deleted. A notice comes on day 23
 * at the earliest and any change withdraws it, so this is never before day 30.
 */
export const deletionCutoff = (now) => daysFrom(now, -NOTICE_PERIOD_DAYS);

/** The date in Korea on which a draft goes, given when its notice went out. */
export const deletionDate = (noticedAt) => seoulDate(daysFrom(noticedAt, NOTICE_PERIOD_DAYS));
