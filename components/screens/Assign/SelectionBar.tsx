import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button/Button';
import { WrapRow } from '@/components/Layout/WrapRow';
import { AppText } from '@/components/Text/AppText';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { Selection } from '@/hooks/office/useSelection';

type SelectionBarProps = {
  readonly selection: Selection;
  /** Every match of the search, including rows that the list has not loaded. */
  readonly matchingIds: readonly string[] | undefined;
};

export function SelectionBar({ selection, matchingIds = [] }: SelectionBarProps): ReactElement {
  const { selectedIds, setSelected } = selection;
  const { t } = useTranslation('office');
  return (
    <WrapRow style={styles.bar}>
      <AppText variant="captionStrong" color="secondary" aria-live="polite" style={styles.count}>
        {t('selection.count', { count: selectedIds.size })}
      </AppText>
      {selectedIds.size > 0 && (
        <Button
          variant="link"
          label={t('selection.clear')}
          onPress={() => setSelected([...selectedIds], false)}
        />
      )}
      {matchingIds.some((id) => !selectedIds.has(id)) && (
        <Button
          variant="link"
          label={t('selection.selectAll', { total: matchingIds.length })}
          onPress={() => setSelected(matchingIds, true)}
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET, alignItems: 'center', marginVertical: -SPACING.sm },
  count: { flexGrow: 1 },
});
