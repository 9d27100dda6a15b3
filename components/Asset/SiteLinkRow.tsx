import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { LinkRow } from '@/components/Card/LinkRow';
import { useRecord } from '@/hooks/useRecord';

export function SiteLinkRow({ siteId }: { readonly siteId: string }): ReactElement | null {
  const router = useRouter();
  const site = useRecord('site', siteId).data;
  if (!site) {
    return null;
  }
  return (
    <LinkRow
      icon="business-outline"
      label={site.name}
      detail={site.code}
      onPress={() => router.navigate(`/site/${siteId}`)}
    />
  );
}
