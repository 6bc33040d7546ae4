import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect } from 'react-native-svg';
import { Text, useTextStyle } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { axisFor, plotIn, pointsOf } from './trendGeometry';

// Twelve labels must fit side by side on a 320-wide phone.
const MAX_SCALE = 1.15;
const AXIS_WIDTH = 34;
const MAX_BAR_WIDTH = 28;
const STUB_HEIGHT = 3;

function Bars({ values, goal, plot }) {
	const { colours } = useTheme();
	const width = Math.min(plot.column * 0.64, MAX_BAR_WIDTH);
	return values.map((value, index) => {
		const height = Math.max(plot.y(0) - plot.y(value ?? 0), STUB_HEIGHT);
		const fill = value == null ? colours.track : value >= (goal ?? 0) ? colours.link : colours.outline;
		const box = { x: plot.x(index) - width / 2, y: plot.y(0) - height, width, height };
		return <Rect key={index} {...box} rx={Math.min(5, width / 2, height / 2)} fill={fill} />;
	});
}

function Trace({ values, plot, colour, hollow }) {
	const { colours } = useTheme();
	const points = pointsOf(values, plot);
	return (
		<G stroke={colour} strokeWidth={2} strokeLinejoin="round">
			<Polyline fill="none" points={points.map(({ x, y }) => `${x},${y}`).join(' ')} />
			{points.map(({ index, x, y }) => (
				<Circle
					key={index}
					cx={x}
					cy={y}
					r={Math.min(3.5, plot.column / 4)}
					fill={hollow ? colours.card : colour}
				/>
			))}
		</G>
	);
}

const AxisLabel = (props) => <Text variant="caption" tone="muted" maxScale={MAX_SCALE} {...props} />;

/**
 * Bars or lines over equal spans of time, each series against its dashed goal.
 * @param props.series `[{ values, goal }]`, with null for a span that has no value.
 * @param props.labels One for each span, or fewer to spread from the first span to the last.
 * @param props.formatTick Gives the chart an axis.
 * @param props.label All that a screen reader is told.
 */
export function TrendChart({
	shape,
	series,
	minSpan,
	labels,
	label,
	formatTick,
	selected,
	onSelect,
	height = 168,
}) {
	const { colours } = useTheme();
	const { lineHeight } = useTextStyle('caption', MAX_SCALE);
	const [width, setWidth] = useState(0);
	const count = series[0].values.length;
	const drawn = series.flatMap(({ values, goal }) => [...values, goal]).filter((value) => value != null);
	const axis = axisFor(drawn, { fromZero: shape === 'bars', minSpan });
	// Without an axis there is no round top to reach, so the tallest bar takes the whole height.
	const range = formatTick ? axis : { min: 0, max: Math.max(...drawn, minSpan) };
	const plot = plotIn({ width, height, inset: formatTick ? lineHeight / 2 : 2 }, count, range);
	const across = (value) => ({ x1: 0, x2: width, y1: plot.y(value), y2: plot.y(value) });

	return (
		<View accessible role="img" aria-label={label} className="flex-row">
			<View className="flex-1 gap-1">
				<View
					style={{ height }}
					onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
					onStartShouldSetResponder={() => Boolean(onSelect)}
					onResponderRelease={({ nativeEvent }) => onSelect(plot.indexAt(nativeEvent.locationX))}
				>
					<Svg width="100%" height={height} style={{ pointerEvents: 'none' }}>
						{selected != null && (
							<Rect
								x={selected * plot.column}
								width={plot.column}
								height={height}
								rx={4}
								fill={colours.border}
							/>
						)}
						{formatTick &&
							axis.ticks.map((tick) => <Line key={tick} {...across(tick)} stroke={colours.border} />)}
						{series.map(({ values, goal }, index) => (
							<G key={index}>
								{shape === 'bars' ? (
									<Bars values={values} goal={goal} plot={plot} />
								) : (
									<Trace values={values} plot={plot} colour={colours.link} hollow={index > 0} />
								)}
								{goal != null && <Line {...across(goal)} stroke={colours.muted} strokeDasharray="3 4" />}
							</G>
						))}
					</Svg>
				</View>
				<View className="flex-row justify-between">
					{labels.map((text, index) => (
						<AxisLabel key={index} className={labels.length === count ? 'flex-1 text-center' : undefined}>
							{text}
						</AxisLabel>
					))}
				</View>
			</View>
			{formatTick && (
				<View style={{ width: AXIS_WIDTH + lineHeight / 4 }}>
					{axis.ticks.map((tick) => (
						<AxisLabel key={tick} className="absolute right-0" style={{ top: plot.y(tick) - lineHeight / 2 }}>
							{formatTick(tick)}
						</AxisLabel>
					))}
				</View>
			)}
		</View>
	);
}
