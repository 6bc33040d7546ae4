import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Banner } from '@/components/ui';
import { openDeviceSettings } from '@/device/settings';
import { useHealthText } from '../useHealthText';
import { useLocationRefused } from './usePosition';

export function NearbyEntry() {
	const { t } = useHealthText();
	if (useLocationRefused()) {
		return (
			<Banner
				tone="muted"
				icon={MapPinOff}
				message={t('nearby.off')}
				action={
					openDeviceSettings && { label: t('nearby.openSettings'), onPress: () => openDeviceSettings() }
				}
			/>
		);
	}
	return <Banner icon={MapPin} title={t('nearby.title')} message={t('nearby.hint')} href="/health/nearby" />;
}
