import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { openDeviceSettings } from '@/device/settings';
import { usePermissions } from '@/hooks/usePermissions';
import { usePushChannel } from '@/hooks/usePushChannel';

/** Offers system banners where the customer is already thinking about them. The app never asks at start. */
export function PermissionBanner({ className }) {
	const { t } = useTranslation('notifications');
	const channel = usePushChannel();
	const { statuses, recheck } = usePermissions();

	if (statuses.notifications === 'undetermined') {
		const action = { label: t('permission.allow'), onPress: () => channel.register().then(() => recheck()) };
		return <Banner className={className} icon={BellRing} message={t('permission.offer')} action={action} />;
	}
	if (statuses.notifications === 'denied') {
		const action = openDeviceSettings && { label: t('home:permissions.open'), onPress: openDeviceSettings };
		return (
			<Banner
				className={className}
				tone="muted"
				icon={BellOff}
				message={t('permission.denied')}
				action={action}
			/>
		);
	}
	return null;
}
