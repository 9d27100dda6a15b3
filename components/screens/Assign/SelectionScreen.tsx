import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Screen } from '@/components/Layout/Screen';
import { SidePanelLayout } from '@/components/Layout/SidePanelLayout';
import type { HeaderProps } from '@/components/Menu/StackHeader';
import { Sheet } from '@/components/Overlay/Sheet';
import { useIsTablet } from '@/hooks/theme/useIsTablet';

type SelectionScreenProps = HeaderProps & {
  readonly selectedCount: number;
  /** What to do with the selection: beside the list on a tablet, and in a sheet on a phone. */
  readonly form: ReactNode;
  readonly children: ReactNode;
};

export function SelectionScreen({
  selectedCount,
  form,
  children,
  ...header
}: SelectionScreenProps): ReactElement {
  const { t } = useTranslation('office');
  const isTablet = useIsTablet();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const footer = !isTablet && (
    <Button
      label={t('selection.continue')}
      isDisabled={selectedCount === 0}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <Screen {...header} width="wide" footer={footer}>
      <SidePanelLayout panel={isTablet && form}>{children}</SidePanelLayout>
      {isSheetOpen && !isTablet && selectedCount > 0 && (
        <Sheet
          title={t('selection.count', { count: selectedCount })}
          onClose={() => setIsSheetOpen(false)}
        >
          {form}
        </Sheet>
      )}
    </Screen>
  );
}
