import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';

export const useHappyCalls = () => usePagedQuery({ queryKey: ['happy-call'], url: '/happy-calls' });

export const useAnswerHappyCall = (id) =>
	useAction({
		request: (data) => ({ url: `/happy-calls/${id}/answers`, data }),
		refreshes: ['happy-call', 'contracts', 'coverage'],
	});
