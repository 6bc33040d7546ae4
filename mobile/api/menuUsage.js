import { useMutation } from '@tanstack/react-query';
import { api } from './client';
import { useAction } from './useAction';

/** A visit that is lost costs the customer nothing, so a failure is neither shown nor retried. */
export const useRecordMenuUse = () =>
	useMutation({ mutationFn: (menu) => api.post('/me/menu-usage', { menu }) });

export const useClearMenuUsage = () =>
	useAction({ request: () => ({ method: 'delete', url: '/me/menu-usage' }), refreshes: ['home'] });
