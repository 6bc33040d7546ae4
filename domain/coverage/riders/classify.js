import { BASIS } from '../categories.js';
import { readCode } from './codes.js';
import { plainName, tagsOf } from './parts.js';

/**
 * @typedef {object} Reading
 * @property {string} category One of the six, or `other`.
 * @property {'lumpSum'|'perDay'|'perEvent'|'indemnity'} basis
 * @property {'any'|'illness'|'accident'|'narrow'|'unclear'} scope
 * @property {'any'|'illness'|'accident'} cause What sets the benefit off, whatever else limits it.
 * @property {string|null} limit Why the scope is `narrow` or `unclear`.
 * @property {'cancer'|'brain'|'heart'|null} topic The disease that the line is about.
 * @property {boolean} alsoDisability A death benefit that pays for accident disability too, over the whole range.
 * @property {string} benefit Lines of one policy that share this are alternatives.
 */

// In the order that best explains why a line is left out.
const LIMITS = [
	'traffic',
	'minorCancer',
	'recurrent',
	'intensiveCare',
	'carer',
	'room',
	'prescription',
	'outpatient',
	'facility',
	'treatment',
	'specific',
	'graded',
	'severeOnly',
	'longStay',
	'instalments',
	'conditional',
];
// 실손 also names fire and liability cover, so an unfamiliar name needs one of these beside it.
const MEDICAL_WORDS = [
	'medicalCosts',
	'stay',
	'outpatient',
	'prescription',
	'illness',
	'benefitSchedule',
	'treatment',
];
// A stay that needs an operation or a diagnosis, or that is paid once rather than by the day.
const NOT_EVERY_STAY = ['surgery', 'diagnosis', 'onceOnly', 'oneOff'];
const TOPICS = ['cancer', 'brain', 'heart'];

function categoryOf(tags) {
	const has = (tag) => tags.has(tag);
	if (has('outside')) return 'other';
	if (has('indemnity') && (MEDICAL_WORDS.some(has) || !has('unknown'))) return 'medical';
	if (has('death')) return 'death';
	if (has('disability')) return 'disability';
	if (has('surgery') && !(has('stay') && has('daily'))) return 'surgery';
	if (has('graded') && !has('stay') && !has('diagnosis') && !has('treatment')) return 'surgery';
	if (has('stay')) return 'hospital';
	if (has('outpatient') && !has('benefitSchedule')) return 'other';
	if (has('daily') && !has('treatment')) return 'hospital';
	if (has('room') || (has('carer') && !['diagnosis', 'instalments', 'specific'].some(has))) return 'hospital';
	if (has('cancer')) return 'cancer';
	if (has('benefitSchedule') && (has('uninsuredItem') || !(has('diagnosis') || has('treatment')))) {
		return has('uninsured') || has('illness') || has('accident') ? 'medical' : 'other';
	}
	return 'other';
}

function causeOf(tags) {
	if (tags.has('accident')) return tags.has('illness') ? 'any' : 'accident';
	return tags.has('illness') || TOPICS.some((topic) => tags.has(topic)) ? 'illness' : 'any';
}

/** 통합암 is sold as one line per organ group. Only together are they general cancer cover. */
const isOrganGroup = (tags, category) => category === 'cancer' && tags.has('organGroups');

const isPartOfRange = (tags) => ['number', 'partRange', 'numberedKind'].some((tag) => tags.has(tag));

function limitOf(tags, category) {
	const byOrgan = isOrganGroup(tags, category);
	const stated = LIMITS.find((limit) => tags.has(limit) && !(byOrgan && limit === 'specific'));
	if (stated) return stated;
	if (['organ', 'specific', 'shortList', 'longList'].some((tag) => tags.has(tag))) {
		return byOrgan && tags.has('diagnosis') && !tags.has('unknown') ? 'organGroup' : 'specific';
	}
	if (category !== 'cancer' && tags.has('cancer')) return 'specific';
	if (category === 'surgery' && (tags.has('numberedKind') || tags.has('number'))) return 'graded';
	if (category === 'surgery' && tags.has('onceOnly')) return 'conditional';
	if (category === 'hospital' && NOT_EVERY_STAY.some((tag) => tags.has(tag))) return 'conditional';
	if (category === 'disability' && isPartOfRange(tags)) return 'severeOnly';
	return null;
}

/** A line that pays for a second thing as well is not limited by it. */
function withoutExtras(tags) {
	if (tags.has('death') && tags.has('disability') && tags.delete('severeOnly')) tags.add('partRange');
	if (tags.has('stay') && (tags.has('indemnity') || tags.has('surgery'))) tags.delete('outpatient');
	return tags;
}

/** Whether a name without a code says enough to be counted. */
function statesItsBenefit(tags, category, cause) {
	if (category === 'cancer') return tags.has('diagnosis');
	// A bare 수술특약 is nearly always graded, and a bare 후유장해 is for accidents.
	if (category === 'surgery' || category === 'disability') return cause !== 'any' || tags.has('illness');
	if (category === 'death') return !tags.has('diagnosis');
	if (category === 'medical') return MEDICAL_WORDS.some((tag) => tags.has(tag));
	return true;
}

function reading({ category, cause, limit = null, topic = null, benefit, unclear = false }) {
	let scope = cause;
	if (limit) scope = 'narrow';
	else if (unclear) scope = 'unclear';
	return { category, basis: BASIS[category], scope, cause, limit, topic, alsoDisability: false, benefit };
}

function readName(tags, benefit) {
	const category = categoryOf(tags);
	const cause = causeOf(tags);
	const topic = TOPICS.find((name) => tags.has(name));
	if (category === 'other') {
		const isDiagnosis = tags.has('diagnosis') && !tags.has('outside');
		const isKnown = isDiagnosis || tags.has('outside') || limitOf(tags, category) !== null;
		return reading({ category, cause, topic: isDiagnosis ? topic : null, benefit, unclear: !isKnown });
	}
	return reading({
		category,
		cause,
		topic,
		limit: limitOf(tags, category),
		benefit: isOrganGroup(tags, category) && tags.has('diagnosis') ? '통합암' : benefit,
		unclear: tags.has('unknown') || !statesItsBenefit(tags, category, cause),
	});
}

/** The code gives category and cause, and the name can only narrow them. */
function narrowCode(coded, named, tags) {
	if (coded.category === 'other') {
		return reading({ cause: named.cause, ...coded, benefit: named.benefit, unclear: !coded.cause });
	}
	// A name with no benefit word in it, such as 주계약 or the product's own name, adds nothing.
	const namesABenefit = named.category !== 'other' || tags.has('outside');
	// 상해사망후유장해 may arrive under either of its two codes.
	const agrees =
		named.category === coded.category || (coded.category === 'disability' && tags.has('disability'));
	return reading({
		category: coded.category,
		cause: named.cause === 'accident' ? 'accident' : coded.cause,
		limit: coded.limit ?? limitOf(tags, coded.category),
		topic: coded.topic ?? named.topic,
		benefit: named.benefit,
		unclear: namesABenefit && (!agrees || tags.has('unknown')),
	});
}

/**
 * Reads what a coverage line pays for. Its scope is `any` or `illness` only when every part of the name
 * is understood and none of them limits it.
 * @param {{ name: string, code?: string|null, correction?: { category: string, scope: string }|null }} line
 * @returns {Reading}
 */
export function classify({ name, code, correction }) {
	const benefit = plainName(name);
	if (correction) {
		const { category, scope } = correction;
		const narrow = scope === 'narrow';
		return reading({
			category,
			cause: narrow ? 'any' : scope,
			limit: narrow ? 'conditional' : null,
			topic: category === 'cancer' ? 'cancer' : null,
			benefit,
		});
	}
	const tags = withoutExtras(tagsOf(benefit));
	const named = readName(tags, benefit);
	const coded = readCode(code);
	if (coded?.shared && named.category === 'other' && named.scope !== 'unclear') return named;
	const read = coded ? narrowCode(coded, named, tags) : named;
	const isAccidentDeath = read.category === 'death' && read.scope === 'accident';
	read.alsoDisability = isAccidentDeath && tags.has('disability') && !isPartOfRange(tags);
	return read;
}
