import { View } from 'react-native';
import { Text } from '@/components/ui';

/** A label above text that is too long to stand beside it. It draws nothing without the text. */
export function Passage({ label, text }) {
	if (!text) return null;
	return (
		<View accessible className="gap-1 py-2">
			<Text tone="muted">{label}</Text>
			<Text selectable>{text}</Text>
		</View>
	);
}
