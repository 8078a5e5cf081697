import type { goTo as english } from '../en/goTo';

export const goTo: typeof english = {
  action: 'Ansteuern',
};
