export { Overlays } from './Overlays';
