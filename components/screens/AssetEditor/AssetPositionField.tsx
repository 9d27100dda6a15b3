import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { Field } from '@/components/Input/Field';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';
import { formatPoint, type Point } from '@/domain/geo/point';
import type { Site } from '@/domain/records/site';
import { pointPickerRoute } from '@/hooks/map/pointPickerRoute';
import { requestPosition } from '@/store/position-request-store';

type AssetPositionFieldProps = {
  readonly value: Point | null;
  readonly onChange: (position: Point) => void;
  readonly defaultPosition: Point | null;
  readonly site: Site | null;
};

export function AssetPositionField({
  value,
  onChange,
  defaultPosition,
  site,
}: AssetPositionFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const position = value ?? defaultPosition;

  function applyPoint(point: Point | null): void {
    if (point) {
      onChange({ lat: point.lat, lng: point.lng });
    }
  }

  return (
    <Field label={t('field.position')} hint={!value && position ? t('position.automatic') : null}>
      <View style={styles.row}>
        <AppText
          variant={position ? 'mono' : 'body'}
          color={position ? 'ink' : 'secondary'}
          style={styles.value}
        >
          {position ? formatPoint(position) : t('position.none')}
        </AppText>
        <IconButton
          variant="tinted"
          icon="locate-outline"
          label={t('position.capture')}
          onPress={async () => applyPoint(await requestPosition({}))}
        />
        <IconButton
          variant="tinted"
          icon="map-outline"
          label={t('position.pick')}
          onPress={async () =>
            applyPoint(await pointPickerRoute.open({ initialPoint: position, site }))
          }
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
