import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { SearchField } from '@/components/List/SearchField';
import { SegmentedControl } from '@/components/List/SegmentedControl';
import type { JobViewProps } from '@/components/screens/Jobs/job-view-props';
import { JobFilterSheet } from '@/components/screens/Jobs/JobFilterSheet';
import { SPACING } from '@/constants/theme';
import { countActiveFilters, selectStatusGroup, STATUS_GROUPS } from '@/domain/jobs/job-view';

export function JobListControls({ view, onChange }: JobViewProps): ReactElement {
  const { t } = useTranslation('jobs');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countActiveFilters(view);
  return (
    <>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            label={t('search')}
            value={view.search}
            onChange={(search) => onChange((current) => ({ ...current, search }))}
          />
        </View>
        <IconButton
          variant="card"
          icon="options-outline"
          label={t('filters.button', { count: filterCount })}
          isActive={filterCount > 0}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <SegmentedControl
        segments={STATUS_GROUPS.map((value) => ({ value, label: t(`groups.${value}`) }))}
        value={view.group}
        onChange={(group) => onChange((current) => selectStatusGroup(current, group))}
      />
      {isSheetOpen && (
        <JobFilterSheet view={view} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
});
