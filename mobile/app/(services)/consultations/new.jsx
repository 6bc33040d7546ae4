import { lazyScreen } from '@/components/shell/lazy';

export default lazyScreen('consultation', 'BookingScreen');
