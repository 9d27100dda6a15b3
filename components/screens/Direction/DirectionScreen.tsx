import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { PermissionBlocked } from '@/components/Permission/PermissionBlocked';
import { DirectionDial } from '@/components/screens/Direction/DirectionDial';
import { Banner } from '@/components/Status/Banner';
import { AppText } from '@/components/Text/AppText';
import { directionRoute, type DirectionSensor } from '@/hooks/direction/directionRoute';
import { useAzimuth } from '@/hooks/direction/useAzimuth';
import { useDowntilt } from '@/hooks/direction/useDowntilt';
import { useRecentPosition } from '@/hooks/location/useRecentPosition';
import { useGoBack } from '@/hooks/useGoBack';
import { usePermission } from '@/hooks/usePermission';

const SENSOR_PERMISSIONS = { azimuth: 'location', downtilt: 'motion' } as const;

type DirectionToolProps = {
  readonly sensor: DirectionSensor;
  readonly onAccept: (degrees: number) => void;
};

function DirectionTool({ sensor, onAccept }: DirectionToolProps): ReactElement {
  const { t } = useTranslation('survey');
  const goBack = useGoBack();
  const permission = usePermission(SENSOR_PERMISSIONS[sensor]);
  const isActive = useIsFocused() && permission === 'granted';
  // The platform derives true north from a position, so the GPS must be running.
  useRecentPosition();
  const states = {
    azimuth: useAzimuth(isActive && sensor === 'azimuth'),
    downtilt: useDowntilt(isActive && sensor === 'downtilt'),
  };
  const state = permission === 'granted' ? states[sensor] : 'waiting';
  const reading = typeof state === 'string' ? null : state;

  return (
    <ScrollScreen
      title={t(`direction.${sensor}.title`)}
      footer={
        reading ? (
          <Button label={t('direction.accept')} onPress={() => onAccept(reading.degrees)} />
        ) : (
          <Button variant="secondary" label={t('direction.typeInstead')} onPress={goBack} />
        )
      }
    >
      {permission === 'denied' && <PermissionBlocked permission={SENSOR_PERMISSIONS[sensor]} />}
      {typeof state === 'string' && state !== 'waiting' && (
        <Banner
          tone="warning"
          title={t(`direction.${state}.title`)}
          message={t(`direction.${state}.message`)}
        />
      )}
      <Card style={styles.card}>
        <DirectionDial sensor={sensor} reading={reading} />
        <View accessible>
          <AppText variant="display" style={styles.text}>
            {reading ? `${reading.degrees}°` : '—'}
          </AppText>
          <AppText variant="bodyStrong" color="secondary" style={styles.text}>
            {reading
              ? t(`direction.${sensor}.accuracy`, { degrees: reading.accuracyDegrees })
              : t('direction.waiting')}
          </AppText>
        </View>
        <AppText color="secondary" style={styles.text}>
          {t(`direction.${sensor}.instructions`)}
        </AppText>
      </Card>
    </ScrollScreen>
  );
}

export function DirectionScreen(): ReactElement | null {
  const request = directionRoute.useRequest();
  return request && <DirectionTool sensor={request.input} onAccept={request.complete} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  text: { textAlign: 'center' },
});
