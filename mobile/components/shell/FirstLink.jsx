import { useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useOpenPath } from '@/hooks/useOpenPath';
import { useSession } from '@/hooks/useSession';

const NOTHING_TO_FOLLOW = /^\/(login|sign-up|reset-password|verify)?(\?|$)/;

/** When the app is opened by a link and must ask for a sign-in first, this follows the link afterwards. */
export function FirstLink() {
	const { status } = useSession();
	const href = useUnstableGlobalHref();
	const link = useRef({ href, heldUp: false });

	const follow = useEffectEvent(useOpenPath());
	useEffect(() => {
		const first = link.current;
		if (!first || status === 'loading') return undefined;
		if (status !== 'signedIn') {
			first.heldUp ||= status !== 'locked';
			return undefined;
		}
		// The stack swaps its screens in this same commit, so the link waits for the next.
		const timer = setTimeout(() => {
			link.current = null;
			if (first.heldUp && !NOTHING_TO_FOLLOW.test(first.href)) follow(first.href);
		});
		return () => clearTimeout(timer);
	}, [status]);

	return null;
}
