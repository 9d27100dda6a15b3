import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Sheet } from '@/components/Overlay/Sheet';
import { useFixState } from '@/hooks/location/useFixState';
import type { PositionRequest } from '@/store/position-request-store';
import { FixStatus } from '@/components/Location/FixStatus';

/** A fix that arrives within this time is taken without flashing the sheet. */
const SHEET_DELAY_MS = 700;

export function PositionSheet({
  request: { needsConfirmation = false, plannedPoint = null, respond },
}: {
  readonly request: PositionRequest;
}): ReactElement | null {
  const { t } = useTranslation(['location', 'common']);
  const { state, restartWatch } = useFixState();
  const [isVisible, setIsVisible] = useState(needsConfirmation);
  const fix = state.status === 'ready' ? state.fix : null;
  const hasProblem = state.status !== 'ready' && state.status !== 'searching';

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SHEET_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (fix && !needsConfirmation) {
      respond(fix);
    }
  }, [fix, needsConfirmation, respond]);

  if (!isVisible) {
    return null;
  }
  return (
    <Sheet title={t('sheetTitle')} onClose={() => respond(null)}>
      <FixStatus state={state} plannedPoint={plannedPoint} />
      {hasProblem && <Button icon="refresh" label={t('common:retry')} onPress={restartWatch} />}
      {!hasProblem && needsConfirmation && (
        <Button label={t('usePosition')} isDisabled={!fix} onPress={() => respond(fix)} />
      )}
    </Sheet>
  );
}
