import { prefetchHome } from '@/api/home';
import { startSession } from '@/lib/session/lifecycle';
import { session } from '@/lib/session/state';

// Home's request travels while the first screen is still being built.
startSession().then(() => session.get().status === 'signedIn' && prefetchHome());
