export { BookingScreen } from './BookingScreen';
export { ConsultationScreen } from './ConsultationScreen';
export { ConsultationsScreen } from './ConsultationsScreen';
