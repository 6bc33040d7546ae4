export { PremiumsScreen } from './PremiumsScreen';
