import { PrivateArea } from '@/components/account/PrivateArea';
import { AppStack } from '@/components/shell/AppStack';

export default function Layout() {
	return (
		<PrivateArea>
			<AppStack />
		</PrivateArea>
	);
}
