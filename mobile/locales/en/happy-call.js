export default {
	title: 'Happy call',
	start: 'Answer 5 questions',
	submit: 'Send answers',
	readContract: 'Read the contract',
	answerFreely: 'Please answer as it really was. If any answer is No, we will call you to go through it.',
	none: 'No contract is waiting for confirmation',
	noneHint: 'When you take out a new contract, we ask you five questions here.',
	questions: {
		understoodTerms: 'Were the main terms explained to you, and did you understand them?',
		signedPersonally: 'Did you and the insured each sign the application personally?',
		receivedDocuments: 'Did you receive the policy terms and your copy of the application?',
		disclosedTruthfully: 'Were the questions about health and occupation answered truthfully?',
		knowsSurrenderLoss: 'Do you know that cancelling early may return less than you paid, or nothing?',
	},
	state: {
		pending: 'To answer',
		callbackNeeded: 'Callback needed',
		confirmed: 'Confirmed',
		withdrawn: 'Withdrawn',
	},
	explain: {
		pending: 'Please confirm that this contract was properly explained to you. It takes about a minute.',
		callbackNeeded:
			'We will call your registered number to go through your answers. The contract is not confirmed until then.',
		confirmed: 'Thank you. This contract is confirmed.',
		withdrawn: 'This contract was withdrawn after our call.',
	},
	errors: {
		answer_required: 'Choose Yes or No.',
		already_answered: 'These questions have already been answered.',
	},
	notifications: {
		confirmed: 'Your new contract is confirmed.',
		callbackNeeded: 'We will call you about your new contract.',
		withdrawn: 'Your new contract has been withdrawn.',
	},
};
