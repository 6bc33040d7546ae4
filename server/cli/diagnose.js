export function addDiagnose() {}
