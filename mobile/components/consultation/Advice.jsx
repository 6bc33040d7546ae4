import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { Divider, Row, Text, Widget } from '@/components/ui';
import { useConsultationWords } from './wording';

/** The expert's summary, and the next steps with the finding that each answers. */
export function Advice({ request, link }) {
	const { t, topicText } = useConsultationWords();
	return (
		<Widget title={t('advice.title')} aside={request.expert.name} link={link}>
			<Text selectable tone={request.summary ? 'default' : 'muted'} className="py-2">
				{request.summary ?? t('advice.erased')}
			</Text>
			{request.nextSteps.length > 0 && (
				<>
					<Divider className="my-2" />
					<Text variant="label" tone="muted" level={3} className="pt-1 font-medium">
						{t('advice.nextSteps')}
					</Text>
				</>
			)}
			{request.nextSteps.map(({ text, topic }, index) => (
				<Row key={index} icon={CornerDownRight} title={text} subtitle={topic && topicText(topic)} />
			))}
		</Widget>
	);
}
