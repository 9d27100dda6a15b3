import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SiteLinkRow } from '@/components/Asset/SiteLinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { ValueRow } from '@/components/Card/ValueRow';
import { HEIGHT_FIELDS } from '@/domain/assets/asset-form';
import { formatPoint, toPoint } from '@/domain/geo/point';
import type { Asset } from '@/domain/records/asset';
import { formatLength } from '@/domain/units/length';
import { useUnits } from '@/hooks/useUnits';

export function AssetLocationSection({ asset }: { readonly asset: Asset }): ReactElement {
  const { t } = useTranslation(['assets', 'labels']);
  const units = useUnits();
  const position = toPoint(asset.lat, asset.lng);
  return (
    <Section title={t('section.location')}>
      <RowGroup>
        <SiteLinkRow siteId={asset.siteId} />
        <ValueRow
          isMono={!!position}
          label={t('field.position')}
          value={position ? formatPoint(position) : t('position.none')}
        />
        {HEIGHT_FIELDS.map(
          (field) =>
            asset[field] !== null && (
              <ValueRow
                key={field}
                label={t(`field.${field}`)}
                value={formatLength(asset[field], units)}
              />
            ),
        )}
        {asset.heightMethod !== null && (
          <ValueRow
            label={t('field.heightMethod')}
            value={t(`labels:heightMethod.${asset.heightMethod}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
