import { useObservable } from '@/lib/observable';
import { session } from '@/lib/session/state';

/** `{ status, user, ... }`: lib/session/state.js describes each field. */
export const useSession = () => useObservable(session);
