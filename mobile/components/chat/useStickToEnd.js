import { useEffect, useRef } from 'react';

const NEAR_END = 60;

/**
 * Props that keep a FlashList at its end as rows arrive or the keyboard opens, until the reader scrolls up.
 * The list's own following lets go when a tall row arrives. A new `jumpKey` returns to the end.
 */
export function useStickToEnd(jumpKey) {
	const ref = useRef(null);
	const position = useRef({ sticks: true, offset: 0 });

	function follow() {
		if (position.current.sticks) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
	}

	function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
		const { sticks, offset } = position.current;
		const isNearEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END;
		position.current = {
			sticks: isNearEnd || (sticks && contentOffset.y >= offset),
			offset: contentOffset.y,
		};
	}

	useEffect(() => {
		if (!jumpKey) return;
		position.current.sticks = true;
		follow();
	}, [jumpKey]);

	return { ref, onScroll, onContentSizeChange: follow, onLayout: follow };
}
