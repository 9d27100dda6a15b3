import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/List/ListRow';
import { Avatar } from '@/components/Status/Avatar';
import { AppText } from '@/components/Text/AppText';
import { ViolationPill } from '@/components/Violation/ViolationPill';
import type { Violation } from '@/domain/records/violation';
import { useDateFormat } from '@/hooks/useDateFormat';

export function ViolationRow({ violation }: { readonly violation: Violation }): ReactElement {
  const { t } = useTranslation('labels');
  const router = useRouter();
  const { formatShortDate } = useDateFormat();
  const { id, category, reference, description, createdAt } = violation;
  return (
    <ListRow
      leading={<Avatar icon="warning-outline" />}
      title={t(`violationCategory.${category}`)}
      subtitle={[reference, description].filter(Boolean).join(' · ')}
      onPress={() => router.navigate(`/violation/${id}`)}
    >
      <ViolationPill violation={violation} />
      <AppText variant="caption" color="secondary">
        {formatShortDate(createdAt)}
      </AppText>
    </ListRow>
  );
}
