// A browser holds the refresh token in an httpOnly cookie, and the access token only in memory.
export const loadTokens = async () => ({});

export const saveTokens = async () => {};

export const deleteTokens = async () => {};
