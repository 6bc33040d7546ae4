import { useState } from 'react';
import { TrendChart } from '@/components/charts/TrendChart';
import { Widget } from '@/components/ui';
import { dotted } from '@/lib/dotted';
import { programmePath } from '../paths';
import { familyName, useHealthText } from '../useHealthText';
import { chartOf, hasMeasures, readingOn } from './metrics';
import { CheckInSheet } from './ProgrammeSheets';

const HEIGHT = 96;

/** The Health tab's glance at the programme: this week's steps, and today's check-in. */
export function WeekWidget({ programme }) {
	const text = useHealthText();
	const { t, format } = text;
	const [checkingIn, setCheckingIn] = useState(false);
	const { id, person, goals, week } = programme;
	const today = readingOn(programme, format.today());
	const dayOf = ({ from }) => format.weekday(from);
	const link = hasMeasures(today)
		? { label: t('programme.seeProgress'), href: programmePath(id) }
		: { label: t('checkIn.today'), onPress: () => setCheckingIn(true) };
	return (
		<>
			<Widget
				title={dotted(familyName(person), t('programme.stepsThisWeek'))}
				aside={goals.steps === null ? undefined : t('goals.of', { value: format.number(goals.steps) })}
				link={link}
				className="py-3"
			>
				<TrendChart
					{...chartOf(text, 'steps', week.points, goals, dayOf)}
					labels={week.points.map(dayOf)}
					height={HEIGHT}
				/>
			</Widget>
			{checkingIn && (
				<CheckInSheet programme={programme} reading={today} onClose={() => setCheckingIn(false)} />
			)}
		</>
	);
}
