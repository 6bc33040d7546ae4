import { stateMachine } from '../state-machine.js';

/** In the order in which they are asked and their answers stored. */
export const QUESTIONS = [
	'understoodTerms',
	'signedPersonally',
	'receivedDocuments',
	'disclosedTruthfully',
	'knowsSurrenderLoss',
];

export const happyCallStates = stateMachine('happyCall', {
	pending: ['confirmed', 'callbackNeeded'],
	callbackNeeded: ['confirmed', 'withdrawn'],
	confirmed: [],
	withdrawn: [],
});

export const outcomeOf = (answers) =>
	QUESTIONS.every((_question, index) => answers[index] === true) ? 'confirmed' : 'callbackNeeded';
