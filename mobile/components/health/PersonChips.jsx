import { ChipGroup } from '@/components/ui';
import { useHealthText } from './useHealthText';

/** Switches between the customer and their family. One person needs no switch. */
export function PersonChips({ people, ...group }) {
	const { t, nameOf } = useHealthText();
	if (people.length < 2) return null;
	const options = people.map((person) => ({ value: person.id, label: nameOf(person) }));
	return <ChipGroup label={t('person')} options={options} {...group} />;
}
