import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, seoulInstant, shiftDays } from '../dates.js';
import { readDiagnosisCode } from './diagnosis-code.js';
import { clashingDraft, incidentDateProblem, isOldIncident, missingParts } from './draft.js';
import { deletionCutoff, deletionDate, noticeCutoff } from './expiry.js';
import { canReclaim, leavesReclaim, reclaimFields } from './reclaim.js';
import { draftEditsSchema } from './schemas.js';
import { claimMachine, statesAhead } from './states.js';

const holds = (...args) => fc.assert(fc.property(...args), { seed: 7, numRuns: 200 });

describe('states', () => {
	test('a claim is rejected only from reviewing or docsRequested', () => {
		const from = claimMachine.states.filter((state) => claimMachine.canMove(state, 'rejected'));
		assert.deepEqual(from, ['reviewing', 'docsRequested']);
	});

	test('the states ahead are always a path that the machine allows', () => {
		for (const state of claimMachine.states) {
			const path = [state, ...statesAhead(state)];
			path.slice(1).forEach((next, index) => assert.ok(claimMachine.canMove(path[index], next), path.join()));
			assert.equal(path.at(-1), state === 'rejected' ? 'rejected' : 'paid');
		}
	});
});

describe('re-claim', () => {
	test('is offered through day 180 in Korea, whatever the hour of payment', () => {
		holds(fc.integer({ min: 0, max: DAY_MS - 1 }), fc.integer({ min: 0, max: 400 }), (timeOfDay, days) => {
			const paidAt = new Date(seoulInstant('2026-07-10').getTime() + timeOfDay);
			return canReclaim({ paidAt }, shiftDays('2026-07-10', days)) === days <= 180;
		});
	});

	test('copies the person, contract, type, treatment and account, but no date or amount', () => {
		const copied = {
			contractId: 'c',
			insuredId: 'p',
			incidentType: 'surgery',
			hospital: '한빛병원',
			diagnosisCode: 'K35',
			bankAccountId: 'b',
		};
		const paid = { ...copied, id: 'old', incidentDate: '2026-12-01', requestedAmount: 5, paidAmount: 5 };
		assert.deepEqual(reclaimFields(paid), { ...copied, sourceClaimId: 'old', step: 4 });
	});

	test('ends when the contract, person or type changes', () => {
		const draft = { sourceClaimId: 'old', contractId: 'c', insuredId: 'p', incidentType: 'surgery' };
		assert.equal(leavesReclaim(draft, { hospital: 'other', incidentType: 'surgery' }), false);
		assert.equal(leavesReclaim(draft, { insuredId: 'child' }), true);
	});
});

describe('the incident date', () => {
	const lapsed = { startDate: '2020-03-01', endedOn: '2026-05-31' };

	test('is judged against the cover on that day', () => {
		const dates = ['2020-02-29', '2020-03-01', '2026-05-31', '2026-06-01', '2027-01-07'];
		assert.deepEqual(
			dates.map((date) => incidentDateProblem(date, lapsed, '2027-01-06')),
			['before_cover', null, null, 'after_cover', 'future_date'],
		);
	});

	test('is old after three full years', () => {
		assert.equal(isOldIncident('2024-01-06', '2027-01-06'), false);
		assert.equal(isOldIncident('2024-01-05', '2027-01-06'), true);
	});

	test('clashes only with another dated draft of the same contract', () => {
		const drafts = [
			{ id: 'a', contractId: 'c', incidentDate: '2027-01-01' },
			{ id: 'b', contractId: 'c', incidentDate: null },
		];
		assert.equal(clashingDraft(drafts, { id: 'n', contractId: 'c', incidentDate: '2027-01-01' }).id, 'a');
		assert.equal(clashingDraft(drafts, drafts[0]), undefined);
		assert.equal(clashingDraft(drafts, { id: 'n', contractId: 'c', incidentDate: null }), undefined);
		assert.equal(clashingDraft(drafts, { id: 'n', contractId: 'd', incidentDate: '2027-01-01' }), undefined);
	});
});

describe('a draft', () => {
	test('names what it lacks, in the order of the steps', () => {
		assert.deepEqual(missingParts({ contractId: 'c', insuredId: 'p', incidentType: 'injury' }, 0), [
			'incidentDate',
			'documents',
			'bankAccountId',
		]);
	});

	test('takes its fields as people type them', () => {
		const typed = {
			incidentDate: '2027.1.5',
			hospital: ` ${'한빛  병원'.normalize('NFD')} `,
			diagnosisCode: 'ｊ２０.９',
			requestedAmount: '50만',
			bankAccountId: ' ',
		};
		assert.deepEqual(draftEditsSchema.parse(typed), {
			incidentDate: '2027-01-05',
			hospital: '한빛 병원',
			diagnosisCode: 'J20.9',
			requestedAmount: 500_000,
			bankAccountId: null,
		});
	});

	test('reads every spelling of a diagnosis code as one code, and nothing else', () => {
		const code = fc.tuple(fc.stringMatching(/^[a-z]\d\d$/), fc.stringMatching(/^\d{1,2}$/));
		holds(code, fc.constantFrom('.', '', ' ', ',', '. '), ([category, detail], mark) => {
			return readDiagnosisCode(` ${category}${mark}${detail}`) === `${category.toUpperCase()}.${detail}`;
		});
		for (const text of ['감기', '20.9', 'J2', 'J20.9, K35']) assert.equal(readDiagnosisCode(text), null);
	});

	test('is never deleted before day 30, nor within seven days of its notice', () => {
		const hours = fc.integer({ min: 0, max: 24 * 60 }).map((count) => count * 3_600_000);
		holds(hours, hours, (noticedAt, now) => {
			const deleted = noticeCutoff(noticedAt) >= 0 && noticedAt <= deletionCutoff(now);
			return !deleted || (now >= 30 * DAY_MS && now - noticedAt >= 7 * DAY_MS);
		});
		assert.equal(deletionDate('2027-01-06T16:00:00Z'), '2027-01-14');
	});
});
