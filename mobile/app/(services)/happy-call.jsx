import { lazyScreen } from '@/components/shell/lazy';

export default lazyScreen('happy-call', 'HappyCallScreen');
