import { memo, useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { Progress } from '@/domain/forms/evaluate-form';
import { useFormScope } from '@/hooks/survey/useFormScope';
import { useFormSelector } from '@/hooks/survey/useFormSelector';
import { useSectionTitle } from '@/hooks/survey/useSectionTitle';
import { createStyles } from '@/hooks/theme/createStyles';
import { selectPageIndex } from '@/store/survey-form';

/** The width left of the selected tab, in which the previous tab stays within reach. */
const LEADING_WIDTH = 72;

type SectionTabProps = {
  readonly pageIndex: number;
  readonly title: string;
  readonly progress: Progress;
  readonly scrollRef: RefObject<ScrollView | null>;
};

const SectionTab = memo(function SectionTab({
  pageIndex,
  title,
  progress,
  scrollRef,
}: SectionTabProps): ReactElement {
  const { requiredCount, completedCount, problemCount, hasAnswers, hasWarnings } = progress;
  const { t } = useTranslation('survey');
  const styles = useStyles();
  const { form } = useFormScope();
  const isSelected = useFormSelector((state) => selectPageIndex(state) === pageIndex);
  const showsAllErrors = useFormSelector((state) => state.showsAllErrors);
  const [left, setLeft] = useState(0);
  const hasErrors = showsAllErrors && problemCount > 0;
  const isComplete = hasAnswers && problemCount === 0;

  useEffect(() => {
    if (isSelected) {
      scrollRef.current?.scrollTo({ x: Math.max(0, left - LEADING_WIDTH) });
    }
  }, [isSelected, left, scrollRef]);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${title}, ${t('progress.remaining', { count: problemCount })}`}
      onLayout={({ nativeEvent }) => setLeft(nativeEvent.layout.x)}
      onPress={() => form.openPage(pageIndex)}
      style={[styles.tab, isSelected && styles.selected]}
    >
      {hasErrors && <Icon name="alert-circle" size={18} color="error" />}
      {!hasErrors && hasWarnings && <Icon name="warning" size={18} color="warning" />}
      {isComplete && !hasWarnings && <Icon name="checkmark-circle" size={18} color="success" />}
      <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'ink'}>
        {title}
      </AppText>
      {!isComplete && requiredCount > 0 && (
        <AppText variant="caption" color={hasErrors ? 'error' : 'secondary'}>
          {completedCount}/{requiredCount}
        </AppText>
      )}
    </Touchable>
  );
});

export function SectionTabs(): ReactElement {
  const styles = useStyles();
  const getSectionTitle = useSectionTitle();
  const sections = useFormSelector(({ evaluation }) =>
    evaluation.pages.map((page) => page.section),
  );
  const pageProgress = useFormSelector(({ evaluation }) => evaluation.pageProgress);
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.tabs}
    >
      {pageProgress.map((progress, index) => (
        <SectionTab
          key={`${index}/${sections[index]?.key}`}
          pageIndex={index}
          title={getSectionTitle(sections[index] ?? null)}
          progress={progress}
          scrollRef={scrollRef}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  tabs: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tab: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.icon, backgroundColor: colors.accentTint },
}));
