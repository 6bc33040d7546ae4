export const apiUrl = () => `${window.location.origin}/api`;
