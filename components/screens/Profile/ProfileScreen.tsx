import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card/Section';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { SegmentedControl } from '@/components/List/SegmentedControl';
import { AccountSection } from '@/components/screens/Profile/AccountSection';
import { ManagementSection } from '@/components/screens/Profile/ManagementSection';
import { ProfileBanner } from '@/components/screens/Profile/ProfileBanner';
import { SyncSection } from '@/components/screens/Profile/SyncSection';
import { UNIT_SYSTEMS } from '@/domain/records/org';
import { isOfficeRole } from '@/domain/records/user';
import { useSession } from '@/hooks/useSession';
import { useUnits } from '@/hooks/useUnits';
import { useUnitsPreference } from '@/hooks/useUnitsPreference';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'labels']);
  const { user } = useSession();
  const units = useUnits();
  const [, setUnits] = useUnitsPreference();
  return (
    <ScrollScreen isTab title={t('common:tabs.profile')}>
      <ProfileBanner />
      {isOfficeRole(user.role) && <ManagementSection />}
      <SyncSection />
      <Section title={t('units')}>
        <SegmentedControl
          segments={UNIT_SYSTEMS.map((value) => ({ value, label: t(`labels:units.${value}`) }))}
          value={units}
          onChange={setUnits}
        />
      </Section>
      <AccountSection />
    </ScrollScreen>
  );
}
