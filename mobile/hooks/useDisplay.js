import { useDispatch, useSelector } from 'react-redux';
import { displayChanged } from '@/store/display';

/** The stored choices `{ theme, language, largeText, hideAmounts }`, and `setDisplay(changes)`. */
export function useDisplay() {
	const display = useSelector((state) => state.display);
	const dispatch = useDispatch();
	return { ...display, setDisplay: (changes) => dispatch(displayChanged(changes)) };
}
