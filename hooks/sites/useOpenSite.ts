import { buildSiteDetailQuery } from '@/hooks/sites/useSiteDetail';
import { useOpenScreen } from '@/hooks/useOpenScreen';

export function useOpenSite(): (siteId: string, jobId?: string) => Promise<void> {
  const openScreen = useOpenScreen();
  return (id, jobId) =>
    openScreen({ pathname: '/site/[id]', params: { id, jobId } }, buildSiteDetailQuery(id));
}
