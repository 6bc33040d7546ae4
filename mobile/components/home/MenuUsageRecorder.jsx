import { menuAt } from '@insurance-claims/domain/home/services';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useRecordMenuUse } from '@/api/menuUsage';
import { useKnownPreferences } from '@/api/preferences';

/** Counts a visit to a menu by whichever way it was reached: a pin, a tab, search or a link. */
export default function MenuUsageRecorder() {
	const menu = menuAt(usePathname());
	const preferences = useKnownPreferences();
	const { mutate } = useRecordMenuUse();
	const record = useEffectEvent(() => preferences?.suggestMenus !== false && mutate(menu));
	useEffect(() => {
		if (menu) record();
	}, [menu]);
	return null;
}
