import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Brain from 'lucide-react-native/icons/brain';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hospital from 'lucide-react-native/icons/hospital';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

const ICONS = {
	apple: Apple,
	baby: Baby,
	brain: Brain,
	footprints: Footprints,
	hospital: Hospital,
	pill: Pill,
	stethoscope: Stethoscope,
};

/** A newer server may name an icon that this release lacks. */
export const serviceIcon = (name) => ICONS[name] ?? HeartPulse;
