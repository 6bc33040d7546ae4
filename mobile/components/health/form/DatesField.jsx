import { wishableDates } from '@insurance-claims/domain/health/applications';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Chip } from '@/components/ui';
import { Calendar, Field } from '@/components/ui/forms';
import { useHealthText } from '../useHealthText';

/** Up to `maxCount` wished dates. A chosen one is tapped to remove it. */
export function DatesField({ form, name, maxCount, hint, ...frame }) {
	const { t, format } = useHealthText();
	const { field, fieldState } = useController({ control: form.control, name });
	const [picking, setPicking] = useState(false);
	const dates = field.value ?? [];
	const allowed = wishableDates(format.today());
	const hasRoom = dates.length < maxCount;

	function add(date) {
		field.onChange([...dates, date].sort());
		setPicking(false);
	}

	return (
		<Field
			{...frame}
			hint={hint ?? t('form.datesHint', { count: maxCount })}
			error={fieldState.error}
			errorParams={allowed}
		>
			<View className="flex-row flex-wrap gap-2">
				{dates.map((date) => (
					<Chip
						key={date}
						selected
						icon={X}
						label={format.date(date, { weekday: true })}
						aria-label={t('form.removeDate', { date: format.date(date, { weekday: true }) })}
						onPress={() => field.onChange(dates.filter((other) => other !== date))}
					/>
				))}
				{hasRoom && (
					<Button
						size="small"
						variant="secondary"
						icon={Plus}
						label={t('form.addDate')}
						aria-expanded={picking}
						onPress={() => setPicking(!picking)}
					/>
				)}
			</View>
			{picking && hasRoom && (
				<Calendar
					{...allowed}
					value={dates.at(-1)}
					onChange={add}
					isDisabled={(date) => dates.includes(date)}
				/>
			)}
		</Field>
	);
}
