import { loadDeferred } from '@/lib/deferred';
import { i18n } from '@/lib/i18n';
import { createObservable } from '@/lib/observable';

export const question = createObservable({ asked: null });

export function answer(confirmed) {
	question.get().asked?.resolve(confirmed);
	question.update({ asked: null });
}

/** Asks before something destructive: `{ title, message?, confirmLabel, cancelLabel? }`. True on yes. */
export async function confirm(texts) {
	await loadDeferred();
	answer(false);
	return new Promise((resolve) => question.update({ asked: { ...texts, resolve } }));
}

export const confirmDiscard = () =>
	confirm({
		title: i18n.t('discard.title'),
		message: i18n.t('discard.message'),
		confirmLabel: i18n.t('discard.confirm'),
		cancelLabel: i18n.t('discard.keep'),
	});
