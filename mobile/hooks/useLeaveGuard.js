import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { confirmDiscard } from '@/components/ui/confirm';

/** While `dirty`, going back from this screen asks before typed text is lost. */
export function useLeaveGuard(dirty) {
	const navigation = useNavigation();
	usePreventRemove(dirty, async ({ data: { action } }) => {
		const goesBack = ['GO_BACK', 'POP'].includes(action.type);
		if (!goesBack || (await confirmDiscard())) navigation.dispatch(action);
	});
}
