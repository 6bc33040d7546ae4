import { PrivateArea } from '@/components/account/PrivateArea';
import { AppTabs } from '@/components/shell/AppTabs';

export default function Layout() {
	return (
		<PrivateArea>
			<AppTabs />
		</PrivateArea>
	);
}
