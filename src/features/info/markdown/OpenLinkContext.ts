import { createContext } from 'react';

import type { ArticleLink } from '../../../../contracts/article';

export const OpenLinkContext = createContext<(link: ArticleLink) => void>(() => {});
