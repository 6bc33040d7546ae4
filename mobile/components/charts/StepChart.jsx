import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text, useTextStyle } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { layOutSteps, spacedTicks } from './stepGeometry';

const PLOT_HEIGHT = 96;
const MAX_SCALE = 1.4;
const STROKE = 2;
// A generous average for digits and Hangul, so that a label is left out rather than cut.
const EMS_PER_CHARACTER = 0.72;

function ChartLabel({ style, ...props }) {
	return <Text variant="caption" maxScale={MAX_SCALE} className="absolute" style={style} {...props} />;
}

/** A value that changes in steps. `points` are `{ at, value }`; `label` says it all to a screen reader. */
export function StepChart({ points, end, label, formatValue, formatTick }) {
	const { colours } = useTheme();
	const { fontSize, lineHeight } = useTextStyle('caption', MAX_SCALE);
	const [width, setWidth] = useState(0);
	const top = lineHeight + 4;
	const bottom = top + PLOT_HEIGHT;
	const { steps, line, area } = layOutSteps(points, end, { width, top, bottom });
	const tickWidth = fontSize * 4;
	const tick = { top: bottom + 6, width: tickWidth };
	// Today's label may run past a short first step, when all that follows lies well below it.
	const towers = steps.slice(1).every(({ y }) => y - steps[0].y >= lineHeight);
	const fits = ({ value, room }, index) =>
		(index === 0 && towers) || formatValue(value).length * fontSize * EMS_PER_CHARACTER < room;

	return (
		<View
			accessible
			role="img"
			aria-label={label}
			style={{ height: bottom + 6 + lineHeight }}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
		>
			{width > 0 && (
				<>
					<Svg width={width} height={bottom + STROKE}>
						<Path d={area} fill={colours.link} fillOpacity={0.16} />
						<Path d={`M0 ${bottom}H${width}`} stroke={colours.track} />
						<Path d={line} fill="none" stroke={colours.link} strokeWidth={STROKE} strokeLinejoin="round" />
					</Svg>
					{steps.filter(fits).map(({ x, y, value }) => (
						<ChartLabel key={x} style={{ left: x && x + 6, top: y - top }}>
							{formatValue(value)}
						</ChartLabel>
					))}
					<ChartLabel tone="muted" style={{ ...tick, left: 0 }}>
						{formatTick(points[0].at)}
					</ChartLabel>
					{spacedTicks(steps, width, tickWidth).map(({ x, at }) => (
						<ChartLabel
							key={x}
							tone="muted"
							style={{ ...tick, left: x - tickWidth / 2, textAlign: 'center' }}
						>
							{formatTick(at)}
						</ChartLabel>
					))}
					<ChartLabel tone="muted" style={{ ...tick, right: 0, textAlign: 'right' }}>
						{formatTick(end)}
					</ChartLabel>
				</>
			)}
		</View>
	);
}
