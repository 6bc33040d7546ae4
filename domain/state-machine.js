/**
 * @param {string} name What moves, as its history rows name it.
 * @param {Record<string, string[]>} moves Each state with the states that may follow it.
 */
export function stateMachine(name, moves) {
	const states = Object.keys(moves);
	return {
		name,
		states,
		openStates: states.filter((state) => moves[state].length > 0),
		nextStates: (from) => moves[from],
		canMove: (from, to) => moves[from]?.includes(to) ?? false,
	};
}
