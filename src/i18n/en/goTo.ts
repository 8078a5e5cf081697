export const goTo = {};
