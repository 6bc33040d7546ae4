import { useQuery } from '@tanstack/react-query';
import { getJson } from './client';
import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';

export const contractsKey = ['contracts', 'list'];
export const contractKey = (id) => ['contracts', 'one', id];

// One page holds every contract of any real customer, so a picker needs no paging.
export const useContracts = () =>
	usePagedQuery({
		queryKey: contractsKey,
		url: '/contracts',
		params: { limit: 200 },
		meta: { persist: true },
	});

/** With its coverages. */
export const useContract = (id) =>
	useQuery({
		queryKey: contractKey(id),
		queryFn: ({ signal }) => getJson(`/contracts/${id}`, { signal }),
		enabled: Boolean(id),
		meta: { persist: true },
	});

/** "Find my insurance". Gives `{ linked, total }`. */
export const useLinkContracts = () =>
	useAction({
		request: () => ({ url: '/contracts/link' }),
		refreshes: ['contracts', 'persons', 'coverage', 'happy-call'],
	});

export const usePaymentQuote = (id, params) =>
	useQuery({
		queryKey: ['contracts', 'quote', id, params],
		queryFn: ({ signal }) => getJson(`/contracts/${id}/payment-quote`, { params, signal }),
	});

export const useChangePayment = (id) =>
	useAction({
		request: (data) => ({ url: `/contracts/${id}/payment-changes`, data }),
		refreshes: ['contracts', 'premiums'],
	});
