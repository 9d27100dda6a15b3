import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SiteLinkRow } from '@/components/Asset/SiteLinkRow';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { ValueRow } from '@/components/Card/ValueRow';
import { HistorySection } from '@/components/History/HistorySection';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { PhotoGrid } from '@/components/Photo/PhotoGrid';
import { AppText } from '@/components/Text/AppText';
import { ViolationPill } from '@/components/Violation/ViolationPill';
import { SPACING } from '@/constants/theme';
import type { Violation } from '@/domain/records/violation';
import { buildUpdate } from '@/domain/sync/write';
import { useCandidateName } from '@/hooks/sites/useCandidateName';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { promptForText } from '@/store/dialog-store';

function ViolationDetail({ violation }: { readonly violation: Violation }): ReactElement {
  const { t } = useTranslation(['violations', 'labels', 'common']);
  const router = useRouter();
  const { store } = useSession();
  const getCandidateName = useCandidateName();
  const { id, siteId, candidateId, category, reference, description, voidReason } = violation;
  const candidate = useRecord('candidate', candidateId).data;
  const isEditable = voidReason === null;

  async function voidViolation(): Promise<void> {
    const reason = await promptForText({
      title: t('void.title'),
      message: t('void.message'),
      input: { label: t('void.reason') },
      confirmLabel: t('void.confirm'),
      isDestructive: true,
    });
    if (reason !== null) {
      await store.save([buildUpdate('violation', violation, { voidReason: reason })]);
    }
  }

  return (
    <ScrollScreen
      title={t('title')}
      footer={
        isEditable && (
          <Button
            icon="create-outline"
            label={t('common:edit')}
            onPress={() => router.navigate({ pathname: '/violation/edit', params: { id } })}
          />
        )
      }
    >
      <Card style={styles.summary}>
        <AppText role="heading" variant="title">
          {t(`labels:violationCategory.${category}`)}
        </AppText>
        <ViolationPill violation={violation} />
        <AppText selectable>{description}</AppText>
      </Card>
      <RowGroup>
        {voidReason !== null && <ValueRow label={t('void.reasonLabel')} value={voidReason} />}
        <SiteLinkRow siteId={siteId} />
        {candidate && <ValueRow label={t('field.candidate')} value={getCandidateName(candidate)} />}
        {reference !== '' && <ValueRow label={t('field.reference')} value={reference} />}
      </RowGroup>
      <Section title={t('field.photos')}>
        <Card>
          <PhotoGrid
            parent={{ parentType: 'violation', parentId: id }}
            category="damage"
            isEditable={isEditable}
          />
        </Card>
      </Section>
      {isEditable && (
        <RowGroup>
          <LinkRow
            variant="destructive"
            icon="close-circle-outline"
            label={t('void.action')}
            onPress={voidViolation}
          />
        </RowGroup>
      )}
      <HistorySection record={violation} />
    </ScrollScreen>
  );
}

export function ViolationScreen(): ReactElement {
  const { t } = useTranslation('violations');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('title')} query={useRecord('violation', id)}>
      {(violation) => <ViolationDetail violation={violation} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm } });
