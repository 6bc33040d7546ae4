import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';

export const useCertificates = () => usePagedQuery({ queryKey: ['certificates'], url: '/certificates' });

export const useRequestCertificate = () =>
	useAction({ request: (data) => ({ url: '/certificates', data }), refreshes: ['certificates'] });
