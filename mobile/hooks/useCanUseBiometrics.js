import { useEffect, useState } from 'react';
import { canUseBiometrics } from '@/device/biometrics';

export function useCanUseBiometrics() {
	const [canUse, setCanUse] = useState(false);
	useEffect(() => void canUseBiometrics().then(setCanUse, () => {}), []);
	return canUse;
}
