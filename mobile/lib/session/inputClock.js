import { hasIdledOut } from '@insurance-claims/domain/account/session-rules';

// Two clocks: the wall clock can be set back, and the steady one stops while the phone sleeps.
let last = { wall: 0, steady: 0 };

export function markInput(wall = Date.now()) {
	last = { wall, steady: performance.now() - (Date.now() - wall) };
}

export const lastInputAt = () => last.wall;

export const idleMs = () => Math.round(Math.max(0, Date.now() - last.wall, performance.now() - last.steady));

export const isIdledOut = () => hasIdledOut(Date.now() - last.wall) || hasIdledOut(idleMs());
