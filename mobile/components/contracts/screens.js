export { BankAccountsScreen } from './BankAccountsScreen';
export { ContractScreen } from './ContractScreen';
export { ContractsScreen } from './ContractsScreen';
export { PaymentChangeScreen } from './PaymentChangeScreen';
