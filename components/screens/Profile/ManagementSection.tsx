import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { useSession } from '@/hooks/useSession';

const OFFICE_LINKS = [
  { labelKey: 'links.office', icon: 'stats-chart-outline', path: '/office' },
] as const;

const ADMIN_LINKS = [
  ...OFFICE_LINKS,
  { labelKey: 'links.people', icon: 'people-outline', path: '/admin/people' },
  { labelKey: 'links.organization', icon: 'options-outline', path: '/admin/organization' },
  { labelKey: 'links.forms', icon: 'document-text-outline', path: '/admin/forms' },
] as const;

export function ManagementSection(): ReactElement {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const { user } = useSession();
  const links = user.role === 'admin' ? ADMIN_LINKS : OFFICE_LINKS;
  return (
    <Section title={t('manage')}>
      <RowGroup>
        {links.map(({ labelKey, icon, path }) => (
          <LinkRow
            key={path}
            icon={icon}
            label={t(labelKey)}
            onPress={() => router.navigate(path)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
