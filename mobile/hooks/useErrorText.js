import { useFormat } from '@/hooks/useFormat';
import { errorText } from '@/lib/errorText';

/** A function that words a failed call, a form field's error or a bare code. */
export function useErrorText() {
	const { language } = useFormat();
	return (error) => errorText(error, language);
}
