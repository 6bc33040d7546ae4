import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';

const bankAccountsKey = ['bankAccounts'];
const refreshes = ['bankAccounts'];

export const useBankAccounts = () =>
	usePagedQuery({ queryKey: bankAccountsKey, url: '/bank-accounts', meta: { persist: true } });

export const useAddBankAccount = () =>
	useAction({ request: (data) => ({ url: '/bank-accounts', data }), refreshes });

export const useVerifyBankAccount = () =>
	useAction({ request: (id) => ({ url: `/bank-accounts/${id}/verify` }), refreshes });

export const useRemoveBankAccount = () =>
	useAction({ request: (id) => ({ method: 'delete', url: `/bank-accounts/${id}` }), refreshes });
