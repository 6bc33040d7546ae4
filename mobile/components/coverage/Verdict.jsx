import {
	describeAssumptions,
	describePremiums,
	describeVerdict,
} from '@insurance-claims/domain/coverage/wording';
import { View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import { useWords } from './useWords';

export function Verdict({ report }) {
	const { words, language } = useWords();
	return (
		<View className="gap-0.5">
			<Text variant="hero" level={2} maxScale={1.6}>
				{describeVerdict(report.perCategory, language)}
			</Text>
			<Text variant="label" tone="muted">
				{describePremiums(report, language)}
			</Text>
			{report.ownOnly && <Badge tone="warning" label={words.ownOnly} className="mt-1.5 self-start" />}
		</View>
	);
}

/** What was assumed, and whose guidance the targets are. */
export function SmallPrint({ report, children }) {
	const { words, language } = useWords();
	return (
		<Text variant="label" tone="muted">
			{[describeAssumptions(report.person, language), words.guidance, children].filter(Boolean).join(' ')}
		</Text>
	);
}
