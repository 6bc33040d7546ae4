// A phone runs one copy of the app, so nothing else writes to its storage.
export const watchOtherTabs = (_key, _onChange) => () => {};

export const reserveForThisTab = async (_name) => async () => {};
