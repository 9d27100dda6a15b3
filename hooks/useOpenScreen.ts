import { useQueryClient } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { buildFetchOptions, type LocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';

/** While a large pull holds the database, the screen opens with its loading state instead. */
const PREFETCH_TIMEOUT_MS = 100;

/** Opens a screen once its `query` has loaded, so that it renders once and shows no spinner. */
export function useOpenScreen(): (href: Href, query: LocalQuery<unknown>) => Promise<void> {
  const { store } = useSession();
  const queryClient = useQueryClient();
  return async (href, query) => {
    await Promise.race([
      queryClient.prefetchQuery(buildFetchOptions(store.db, query)),
      new Promise((resolve) => setTimeout(resolve, PREFETCH_TIMEOUT_MS)),
    ]);
    router.navigate(href);
  };
}
