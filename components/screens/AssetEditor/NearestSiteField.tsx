import { useEffect, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Input/Chip';
import { SiteField } from '@/components/Picker/SiteField';
import type { AssetFormValues } from '@/domain/assets/asset-form';
import { formatDistance } from '@/domain/units/length';
import { useNearestSite } from '@/hooks/assets/useNearestSite';
import { useUnits } from '@/hooks/useUnits';

/** Preselects the nearest site if the user is inside its geofence, and otherwise suggests it. */
export function NearestSiteField(): ReactElement {
  const { t } = useTranslation('assets');
  const units = useUnits();
  const { control, resetField } = useFormContext<AssetFormValues>();
  const { field, fieldState } = useController({ control, name: 'siteId' });
  const { value: siteId, onChange } = field;
  const nearest = useNearestSite();
  const surroundingSiteId = nearest?.isInside ? nearest.site.id : null;
  const distance = nearest && formatDistance(nearest.distanceM, units);

  useEffect(() => {
    if (surroundingSiteId && !siteId) {
      // As a default value it is not an unsaved change.
      resetField('siteId', { defaultValue: surroundingSiteId });
    }
  }, [resetField, siteId, surroundingSiteId]);

  return (
    <>
      <SiteField
        isRequired
        label={t('field.site')}
        value={siteId}
        onChange={onChange}
        error={fieldState.error?.message}
        hint={nearest?.site.id === siteId ? t('editor.nearestSite', { distance }) : null}
      />
      {nearest && !siteId && (
        <Chip
          label={t('editor.useNearestSite', { name: nearest.site.name, distance })}
          onPress={() => onChange(nearest.site.id)}
        />
      )}
    </>
  );
}
