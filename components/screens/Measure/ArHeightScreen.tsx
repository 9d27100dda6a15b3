import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { IconButton } from '@/components/Button/IconButton';
import { Viewfinder } from '@/components/Capture/Viewfinder';
import { Screen } from '@/components/Layout/Screen';
import type { HeaderProps } from '@/components/Menu/StackHeader';
import { HeightReadout } from '@/components/screens/Measure/HeightReadout';
import { SPACING } from '@/constants/theme';
import { roundMeasurement } from '@/domain/ar/measure-height';
import { useArMeasurement } from '@/hooks/capture/useArMeasurement';
import { useDevice } from '@/hooks/useDevice';
import { useUnits } from '@/hooks/useUnits';

type ArHeightScreenProps = HeaderProps & {
  readonly onAccept: (heightM: number) => void;
  readonly onTypeInstead: () => void;
};

function ArSession({ onAccept, onTypeInstead, ...header }: ArHeightScreenProps): ReactElement {
  const { t } = useTranslation('capture');
  const { ar } = useDevice();
  const units = useUnits();
  const { step, base, measurement, problem, sceneProps, handleTap, resetPoints } =
    useArMeasurement();
  return (
    <Screen
      {...header}
      actions={
        <IconButton
          icon="keypad-outline"
          label={t('measure.typeInstead')}
          onPress={onTypeInstead}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="refresh"
            label={t('measure.redo')}
            isDisabled={!base}
            onPress={resetPoints}
          />
          <Button
            icon="checkmark"
            label={t('measure.accept')}
            isDisabled={!measurement}
            onPress={() => measurement && onAccept(roundMeasurement(measurement.heightM, units))}
          />
        </ButtonRow>
      }
    >
      <View style={styles.body}>
        <Viewfinder
          guidance={problem ? t(`measure.problem.${problem}`) : t(`measure.step.${step}`)}
          isWarning={!!problem || step === 'trackingLost'}
        >
          <ar.Scene {...sceneProps} />
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) =>
              void handleTap(nativeEvent.locationX, nativeEvent.locationY)
            }
          />
          {measurement && <HeightReadout {...measurement} />}
        </Viewfinder>
      </View>
    </Screen>
  );
}

/** Points belong to one AR session's coordinates, so they are dropped with it on losing focus. */
export function ArHeightScreen(props: ArHeightScreenProps): ReactElement | null {
  return useIsFocused() ? <ArSession {...props} /> : null;
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
