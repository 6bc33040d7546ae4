export { BankAccountsScreen } from './BankAccountsScreen';
export { ContractScreen } from './ContractScreen';
export { ContractsKeeper } from './ContractsKeeper';
export { ContractsScreen } from './ContractsScreen';
export { PaymentChangeScreen } from './PaymentChangeScreen';
