export const settings = {};

export const connect = () => ({});
