export { CertificatesScreen } from './CertificatesScreen';
