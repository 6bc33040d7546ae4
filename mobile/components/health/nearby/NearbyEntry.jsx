import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Banner } from '@/components/ui';
import { useHealthText } from '../useHealthText';
import { useLocationRefused } from './usePosition';

export function NearbyEntry() {
	const { t } = useHealthText();
	if (useLocationRefused()) {
		return <Banner tone="muted" icon={MapPinOff} message={t('nearby.off')} action={{ label: t('nearby.permissions'), href: '/settings' }} />;
	}
	return <Banner icon={MapPin} title={t('nearby.title')} message={t('nearby.hint')} href="/health/nearby" />;
}
