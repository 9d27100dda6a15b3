import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Banner } from '@/components/Status/Banner';
import type { Shortfall } from '@/domain/make-ready/check-clearances';
import { CLEARANCES } from '@/domain/make-ready/clearances';
import { buildCreate } from '@/domain/sync/write';
import { useClearanceText } from '@/hooks/survey/useClearanceText';
import { useFormScope } from '@/hooks/survey/useFormScope';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { findViolationId } from '@/services/queries/surveys';
import { showSuccessToast } from '@/store/toasts';

type ShortfallProps = { readonly shortfall: Shortfall };

function ViolationButton({
  shortfall,
  siteId,
  candidateId,
}: ShortfallProps & { readonly siteId: string; readonly candidateId: string }): ReactElement {
  const { t } = useTranslation(['survey', 'violations']);
  const router = useRouter();
  const { store } = useSession();
  const { form } = useFormScope();
  const { getClearanceLabel, describeShortfall } = useClearanceText();
  const label = getClearanceLabel(shortfall.key);
  const { data: violationId } = useLocalQuery({
    key: ['shortfallViolation', candidateId, siteId, label],
    entities: ['violation'],
    query: (db) => findViolationId(db, { siteId, candidateId }, label),
  });

  async function logViolation(): Promise<void> {
    const { category, severity } = CLEARANCES[shortfall.key];
    const reference = String(form.state.getState().draft.values.poleTag ?? '');
    const description = `${label}. ${describeShortfall(shortfall)}`;
    const fields = { siteId, candidateId, category, severity, reference, description };
    // A second tap can arrive before the query above is refetched.
    if (!(await findViolationId(store.db, fields, label))) {
      await store.save([buildCreate('violation', store.createId(), fields)]);
    }
    showSuccessToast(t('violations:saved'));
  }

  return violationId ? (
    <Button
      variant="secondary"
      icon="checkmark-circle-outline"
      label={t('shortfall.logged')}
      onPress={() => router.navigate(`/violation/${violationId}`)}
    />
  ) : (
    <Button
      variant="secondary"
      icon="flag-outline"
      label={t('shortfall.log')}
      onPress={logViolation}
    />
  );
}

export function ShortfallBanner({ shortfall }: ShortfallProps): ReactElement {
  const { subject } = useFormScope();
  const { getClearanceLabel, describeShortfall } = useClearanceText();
  return (
    <Banner
      tone="warning"
      title={getClearanceLabel(shortfall.key)}
      message={describeShortfall(shortfall)}
    >
      {subject && <ViolationButton shortfall={shortfall} {...subject} />}
    </Banner>
  );
}
