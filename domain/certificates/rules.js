import { stateMachine } from '../state-machine.js';

/** What each type needs. Where the contract is optional, leaving it out covers all of them. */
export const CERTIFICATE_NEEDS = {
	subscription: { contract: 'required', year: 'none' },
	premiumPayment: { contract: 'optional', year: 'required' },
	claimPayment: { contract: 'optional', year: 'optional' },
	taxDeduction: { contract: 'none', year: 'required' },
};
export const CERTIFICATE_TYPES = Object.keys(CERTIFICATE_NEEDS);
export const DELIVERIES = ['view', 'email', 'post'];
const YEARS_OFFERED = 6;

export const certificateStates = stateMachine('certificate', {
	requested: ['sent', 'failed'],
	ready: [],
	sent: [],
	failed: [],
});

/** This year and the five before it, as far back as a tax return can be amended. */
export const certificateYears = (today) =>
	Array.from({ length: YEARS_OFFERED }, (_year, back) => Number(today.slice(0, 4)) - back);

/** Certificates go only to what the customer has registered. */
export function deliveryProblem(delivery, { email, address }) {
	if (delivery === 'email' && !email) return 'no_email';
	return delivery === 'post' && !address ? 'no_address' : null;
}

/** Until the tax season ends in May, it is last year's figures that people come for. */
export const likelyYear = (today) => certificateYears(today)[today.slice(5, 7) <= '05' ? 1 : 0];
