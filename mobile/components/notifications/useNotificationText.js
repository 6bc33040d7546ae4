import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useShownWon } from '@/hooks/useShownWon';

/** Gives a notification's `{ title, body }`. The body is its area's own text, filled from its params. */
export function useNotificationText() {
	const { t } = useTranslation('notifications');
	const format = useFormat();
	const won = useShownWon();

	function shown(name, value) {
		if (value == null) return value;
		if (name.endsWith('Won')) return won(value);
		if (name.endsWith('Date')) return format.date(value);
		if (name.endsWith('At')) return format.dateTime(value);
		return value[format.language] ?? value;
	}

	return ({ area, event, params }) => {
		const values = Object.fromEntries(
			Object.entries(params).map(([name, value]) => [name, shown(name, value)]),
		);
		// The second keys are for news from a server that is newer than this app.
		return {
			title: t([`areas.${area}`, 'title']),
			body: t([`${area}:notifications.${event}`, 'unknown'], values),
		};
	};
}
