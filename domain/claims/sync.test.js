import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changedElsewhere, editsSince } from './sync.js';

const saved = { version: 3, step: 3, hospital: null, diagnosisCode: 'J20' };

test('a change made on another device is a conflict, even in a field that was not edited here', () => {
	const local = { saved, edits: { hospital: '한빛병원' }, unanswered: [] };
	assert.deepEqual(changedElsewhere(local, { ...saved, hospital: '새봄의원' }), ['hospital']);
	assert.deepEqual(changedElsewhere(local, { ...saved, diagnosisCode: null }), ['diagnosisCode']);
});

test('the same edit on both devices, or only another step, is no conflict', () => {
	const local = { saved, edits: { hospital: '한빛병원' }, unanswered: [] };
	assert.deepEqual(changedElsewhere(local, { ...saved, step: 5, hospital: '한빛병원' }), []);
});

test("this device's own save, whose reply was lost, is no conflict", () => {
	const local = { saved, edits: { hospital: '한빛병원' }, unanswered: [{ hospital: '한빛' }] };
	assert.deepEqual(changedElsewhere(local, { ...saved, hospital: '한빛' }), []);
	const neverSaved = { saved: null, edits: { contractId: 'b' }, unanswered: [{ contractId: 'a' }] };
	assert.deepEqual(changedElsewhere(neverSaved, { contractId: 'a', hospital: null }), []);
});

test('what was typed while a save was on its way stays unsent', () => {
	const edits = { hospital: '한빛병원', step: 3, diagnosisCode: null };
	assert.deepEqual(editsSince(edits, { hospital: '한빛', step: 3 }), {
		hospital: '한빛병원',
		diagnosisCode: null,
	});
});
