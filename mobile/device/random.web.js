export const getRandomValues = (array) => crypto.getRandomValues(array);
