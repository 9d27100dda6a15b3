import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/Status/StatusPill';
import { SEVERITY_APPEARANCES } from '@/constants/appearances';
import type { Violation } from '@/domain/records/violation';

export function ViolationPill({ violation }: { readonly violation: Violation }): ReactElement {
  const { t } = useTranslation(['violations', 'labels']);
  const { severity, voidReason } = violation;
  return voidReason === null ? (
    <StatusPill label={t(`labels:severity.${severity}`)} {...SEVERITY_APPEARANCES[severity]} />
  ) : (
    <StatusPill label={t('voided')} fill="grey" icon="close-circle" />
  );
}
