import { StackActions, useNavigation } from '@react-navigation/native';

import type { StackRoutes } from '../../app/routes';

/** Always pushes: `navigate` would replace an open article, and Back would then skip it. */
export function usePushArticle(): (articleId: string) => void {
  const navigation = useNavigation();
  return (articleId) =>
    navigation.dispatch(
      StackActions.push('Article', { articleId } satisfies StackRoutes['Article']),
    );
}
