export const packUpdate = {};
