import { METRICS } from '@insurance-claims/domain/health/readings';
import { Row, Widget } from '@/components/ui';
import { dotted } from '@/lib/dotted';
import { useHealthText } from '../useHealthText';
import { describeMetric, METRIC_LOOKS, METRIC_NAMES } from './metrics';

/** It says how a number moved, never whether that is good. */
function describeChange(text, metric, changes) {
	const [name] = METRICS[metric];
	const change = changes[name];
	if (change === null) return null;
	if (change === 0) return text.t('summary.same');
	const size = Math.abs(change);
	const value =
		metric === 'pressure'
			? text.t('summary.systolic', { value: size })
			: describeMetric(text, metric, { [name]: size });
	return text.t(change > 0 ? 'summary.up' : 'summary.down', { value });
}

export function SummaryWidget({ week: { days, averages, changes, daysAtGoal } }) {
	const text = useHealthText();
	const { t } = text;
	if (days === 0) return null;
	const measured = METRIC_NAMES.filter((metric) => describeMetric(text, metric, averages));
	return (
		<Widget title={t('summary.title')} aside={t('summary.days', { count: days })}>
			{measured.map((metric) => {
				const count = daysAtGoal[METRICS[metric][0]];
				return (
					<Row
						key={metric}
						icon={METRIC_LOOKS[metric].icon}
						title={t('summary.average', { value: describeMetric(text, metric, averages), context: metric })}
						subtitle={dotted(
							count != null && t('summary.atGoal', { count }),
							describeChange(text, metric, changes),
						)}
					/>
				);
			})}
		</Widget>
	);
}
