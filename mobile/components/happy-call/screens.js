export { HappyCallScreen } from './HappyCallScreen';
