export const goTo = {
  action: 'Go to',
};
