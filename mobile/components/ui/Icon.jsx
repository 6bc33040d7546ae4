import { View } from 'react-native';
import { TONES } from '@/constants/tones';
import { useTheme } from '@/hooks/useTheme';

const MAX_SCALE = 1.3;

/** A lucide icon. It is decoration: the text or label beside it carries the meaning. */
export function Icon({ as: Glyph, tone = 'muted', size = 22, strokeWidth = 1.6 }) {
	const { colours, textScale } = useTheme();
	return (
		<View aria-hidden>
			<Glyph
				color={colours[TONES[tone].fillColour]}
				size={Math.round(size * Math.min(textScale, MAX_SCALE))}
				strokeWidth={strokeWidth}
			/>
		</View>
	);
}
