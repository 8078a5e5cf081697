export const settings = {
  theme: { title: 'Theme', automatic: 'Automatic', day: 'Day', dark: 'Dark', night: 'Night' },
};
