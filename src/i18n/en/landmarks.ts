export const landmarks = {};
