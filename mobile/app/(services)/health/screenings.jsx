import { lazyScreen } from '@/components/shell/lazy';

export default lazyScreen('health', 'ScreeningsScreen');
