import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileSearch from 'lucide-react-native/icons/file-search';
import Headset from 'lucide-react-native/icons/headset';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

/** By the ids of domain/home/services.js. */
export const SERVICE_ICONS = {
	claims: FilePlus,
	claimList: FileSearch,
	coverage: ShieldCheck,
	consultations: Headset,
	family: Users,
	health: Stethoscope,
	contracts: ScrollText,
	happyCall: PhoneCall,
	certificates: FileBadge,
	premium: Wallet,
	paymentChange: CalendarSync,
	loan: Banknote,
	bankAccounts: Landmark,
	chat: MessageCircle,
	profile: UserRound,
	security: LockKeyhole,
	inbox: Bell,
	settings: Settings,
	menuEditor: Pencil,
	homeEditor: LayoutDashboard,
};
