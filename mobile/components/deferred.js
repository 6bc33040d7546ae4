import { addTexts } from '@/lib/i18n';
import en from '@/locales/en/deferred';
import ko from '@/locales/ko/deferred';

addTexts('en', en);
addTexts('ko', ko);

// An area's code runs when one of its screens is first shown.
export const areas = {
	account: () => require('./account/screens'),
	certificates: () => require('./certificates/screens'),
	chat: () => require('./chat/screens'),
	claims: () => require('./claims/screens'),
	consultation: () => require('./consultation/screens'),
	contracts: () => require('./contracts/screens'),
	coverage: () => require('./coverage/screens'),
	'happy-call': () => require('./happy-call/screens'),
	health: () => require('./health/screens'),
	home: () => require('./home/screens'),
	loans: () => require('./loans/screens'),
	notifications: () => require('./notifications/screens'),
	premiums: () => require('./premiums/screens'),
	shell: () => require('./shell/screens'),
};
