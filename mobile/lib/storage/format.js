/** Part of every stored key. Raise it, and move the old records across, when a stored shape changes. */
export const STORAGE_FORMAT = 'v1';
