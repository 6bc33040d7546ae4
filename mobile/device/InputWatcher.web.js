import { useEffect } from 'react';

const EVENTS = ['pointerdown', 'click', 'keydown', 'input', 'wheel'];
const OPTIONS = { capture: true, passive: true };

export function InputWatcher({ onInput, children }) {
	useEffect(() => {
		EVENTS.forEach((name) => document.addEventListener(name, onInput, OPTIONS));
		return () => EVENTS.forEach((name) => document.removeEventListener(name, onInput, OPTIONS));
	}, [onInput]);
	return children;
}
