import { useRef, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { CountBadge } from '@/components/Status/CountBadge';
import { AppText } from '@/components/Text/AppText';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

type Segment<Value> = {
  readonly value: Value;
  readonly label: string;
  readonly badgeCount?: number;
};

type SegmentedControlProps<Value> = {
  readonly segments: readonly Segment<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
};

/** Scrolls sideways when its labels do not fit. */
export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  // A link can select a segment that large text has pushed out of view.
  function revealSegment({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - TOUCH_TARGET),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.segments}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onLayout={isSelected ? revealSegment : undefined}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'ink' : 'secondary'}>
              {segment.label}
            </AppText>
            <CountBadge count={segment.badgeCount ?? 0} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: RADII.card, backgroundColor: colors.track },
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
    // A border in the track's colour insets the selection and keeps the whole height tappable.
    borderWidth: 4,
    borderColor: colors.track,
  },
  selected: { backgroundColor: colors.selectedSegment },
}));
