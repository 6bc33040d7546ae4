export { ClaimScreen } from './ClaimScreen';
export { ClaimsScreen } from './ClaimsScreen';
export { ClaimStartScreen } from './ClaimStartScreen';
export { ReceiptScreen } from './ReceiptScreen';
export { RequestedDocumentsScreen } from './RequestedDocumentsScreen';
export { DraftScreen } from './wizard/DraftScreen';
