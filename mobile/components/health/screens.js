export { ApplicationScreen } from './applications/ApplicationScreen';
export { ApplicationsScreen } from './applications/ApplicationsScreen';
export { ServiceScreen } from './catalogue/ServiceScreen';
export { HealthScreen } from './HealthScreen';
export { NearbyScreen } from './nearby/NearbyScreen';
export { ProgrammeScreen } from './programme/ProgrammeScreen';
export { ReadingsScreen } from './programme/ReadingsScreen';
export { ScreeningsScreen } from './screenings/ScreeningsScreen';
