import { shiftMonths } from '../dates.js';

export const INCIDENT_TYPES = ['illness', 'injury', 'hospitalisation', 'surgery', 'outpatient'];
export const DOCUMENT_KINDS = ['receipt', 'diagnosis', 'idCard', 'other'];
export const STEP = { insured: 1, incident: 2, treatment: 3, documents: 4, payout: 5 };

export const MAX_DOCUMENTS_PER_ROUND = 10;
export const MAX_DRAFTS = 20;
export const MAX_HOSPITAL_LENGTH = 100;

/** What a customer fills in. A draft also remembers its `step`. */
export const CONTENT_FIELDS = [
	'contractId',
	'insuredId',
	'incidentType',
	'incidentDate',
	'hospital',
	'diagnosisCode',
	'bankAccountId',
	'requestedAmount',
];

const REQUIRED_FIELDS = {
	contractId: STEP.insured,
	insuredId: STEP.insured,
	incidentType: STEP.incident,
	incidentDate: STEP.incident,
	documents: STEP.documents,
	bankAccountId: STEP.payout,
};

/** What a draft still lacks, in the wizard's order, as `{ field, step }`. */
export function missingParts(draft, documentCount) {
	const given = { ...draft, documents: documentCount };
	return Object.entries(REQUIRED_FIELDS)
		.filter(([field]) => !given[field])
		.map(([field, step]) => ({ field, step }));
}

/**
 * Why this date cannot be claimed for, or null. Cover is judged on the day of the incident, so a
 * contract that has lapsed since still pays.
 * @param {object} [contract] `endDate` is its term's last day; `endedOn` is the first day without cover
 *   of one that lapsed or was terminated.
 */
export function incidentDateProblem(incidentDate, contract, today) {
	if (incidentDate > today) return 'future_date';
	if (!contract) return null;
	if (incidentDate < contract.startDate) return 'before_cover';
	if (contract.endedOn && incidentDate >= contract.endedOn) return 'after_cover';
	if (contract.endDate && incidentDate > contract.endDate) return 'after_cover';
	return null;
}

/** The right to claim usually expires after three years. Staff decide, so this only warns. */
export const isOldIncident = (incidentDate, today) => incidentDate < shiftMonths(today, -36);

/** The other draft for the same contract and incident date, if any. */
export const clashingDraft = (drafts, { id, contractId, incidentDate }) =>
	incidentDate && contractId
		? drafts.find(
				(other) => other.id !== id && other.contractId === contractId && other.incidentDate === incidentDate,
			)
		: undefined;

/** The documents of the round that is open, or was sent last. */
export const documentsOfRound = (claim) =>
	claim.documents.filter((document) => document.round === claim.documentRound);
