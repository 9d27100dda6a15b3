import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button/IconButton';
import { Screen } from '@/components/Layout/Screen';
import { ArHeightScreen } from '@/components/screens/Measure/ArHeightScreen';
import { ManualHeightScreen } from '@/components/screens/Measure/ManualHeightScreen';
import { LoadingState } from '@/components/State/LoadingState';
import { measureRoute } from '@/hooks/capture/measureRoute';
import { useArAvailability } from '@/hooks/capture/useArAvailability';

export function MeasureScreen(): ReactElement | null {
  const { t } = useTranslation('capture');
  const request = measureRoute.useRequest();
  const availability = useArAvailability();
  const [prefersTyping, setPrefersTyping] = useState(false);
  if (!request) {
    return null;
  }

  const header = { title: t('measure.title'), subtitle: request.input.label };
  if (availability === 'checking') {
    return (
      <Screen {...header}>
        <LoadingState />
      </Screen>
    );
  }
  if (availability === 'available' && !prefersTyping) {
    return (
      <ArHeightScreen
        {...header}
        onAccept={(heightM) => request.complete({ heightM, method: 'ar' })}
        onTypeInstead={() => setPrefersTyping(true)}
      />
    );
  }
  return (
    <ManualHeightScreen
      {...header}
      actions={
        availability === 'available' && (
          <IconButton
            icon="resize-outline"
            label={t('measure.useAr')}
            onPress={() => setPrefersTyping(false)}
          />
        )
      }
      availability={availability}
      onAccept={(heightM) => request.complete({ heightM, method: 'manual' })}
    />
  );
}
