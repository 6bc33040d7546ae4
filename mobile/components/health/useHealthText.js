import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

/** The area's texts, the formatters, and `local`, which picks from a catalogue's `{ ko, en }`. */
export function useHealthText() {
	const { t } = useTranslation('health');
	const format = useFormat();
	return {
		t,
		format,
		local: (texts) => texts[format.language],
		nameOf: (person) => (person.relation === 'self' ? t('me') : person.name),
	};
}

/** Whose it is, for a title. The customer's own needs no name. */
export const familyName = ({ relation, name }) => relation !== 'self' && name;
