import { GENERAL_TOPICS } from '@insurance-claims/domain/consultation/requests';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Button, ChipGroup } from '@/components/ui';
import { Field } from '@/components/ui/forms';
import { useConsultationWords } from './wording';

const SHOWN_AT_FIRST = 5;

/** The report's findings, most important first, and then the general topics. */
export function TopicPicker({ findings, value, onChange }) {
	const { t, topicText } = useConsultationWords();
	const all = [...findings.map((finding) => finding.id), ...GENERAL_TOPICS];
	const [shown, setShown] = useState(() => [...new Set([...value, ...all])].slice(0, SHOWN_AT_FIRST));
	const options = shown.map((topic) => ({
		value: topic,
		label: topicText(topic),
		icon: value.includes(topic) ? Check : undefined,
	}));
	return (
		<Field label={t('booking.topics')}>
			<ChipGroup multiple label={t('booking.topics')} options={options} value={value} onChange={onChange} />
			{shown.length < all.length && (
				<Button
					variant="link"
					size="small"
					className="-ml-3 self-start"
					label={t('booking.moreTopics', { count: all.length - shown.length })}
					onPress={() => setShown([...new Set([...shown, ...all])])}
				/>
			)}
		</Field>
	);
}
