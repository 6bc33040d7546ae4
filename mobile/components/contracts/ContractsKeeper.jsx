import { useContracts } from '@/api/contracts';

/** Keeps the contracts on the device, so that they can be read offline without having been opened first. */
export function ContractsKeeper() {
	useContracts();
	return null;
}
