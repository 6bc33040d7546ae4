export const haptics = { select() {}, success() {}, error() {} };
