import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components/Status/StatusPill';
import { ASSET_STATUS_APPEARANCES } from '@/constants/appearances';
import type { AssetStatus } from '@/domain/records/asset';

export function AssetStatusPill({ status }: { readonly status: AssetStatus }): ReactElement {
  const { t } = useTranslation('labels');
  return <StatusPill label={t(`assetStatus.${status}`)} {...ASSET_STATUS_APPEARANCES[status]} />;
}
