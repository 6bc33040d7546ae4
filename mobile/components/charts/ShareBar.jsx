import { useState } from 'react';
import { View } from 'react-native';
// The package's index would bring its seven other charts with it.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { TONES } from '@/constants/tones';
import { useTheme } from '@/hooks/useTheme';

const THICKNESS = 8;
// With a pointer configured, the library wraps its bars in a plain view and not in a focusable button.
const NO_BUTTON = {};

/**
 * One bar that fills `share` (0 to 1) of its track. It is decoration: the text beside it gives the facts.
 * The chart is drawn upright and turned here, since the library's own horizontal mode adds margins that
 * vary with the width.
 */
export function ShareBar({ share, tone }) {
	const { colours } = useTheme();
	const [length, setLength] = useState(0);
	const offset = (length - THICKNESS) / 2;
	return (
		<View
			aria-hidden
			className="overflow-hidden rounded-full bg-track"
			style={{ height: THICKNESS, pointerEvents: 'none' }}
			onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLength(nativeEvent.layout.width)}
		>
			{length > 0 && (
				<View
					className="absolute"
					style={{
						width: THICKNESS,
						height: length,
						left: offset,
						top: -offset,
						transform: [{ rotate: '90deg' }],
					}}
				>
					<BarChart
						data={[
							{ value: Math.max(share * length, THICKNESS / 2), frontColor: colours[TONES[tone].fillColour] },
						]}
						maxValue={length}
						height={length}
						width={THICKNESS}
						barWidth={THICKNESS}
						barBorderTopLeftRadius={THICKNESS / 2}
						barBorderTopRightRadius={THICKNESS / 2}
						initialSpacing={0}
						spacing={0}
						endSpacing={0}
						yAxisLabelWidth={0}
						yAxisThickness={0}
						yAxisExtraHeight={0}
						xAxisThickness={0}
						animationDuration={0}
						pointerConfig={NO_BUTTON}
						hideAxesAndRules
						disableScroll
						disablePress
					/>
				</View>
			)}
		</View>
	);
}
