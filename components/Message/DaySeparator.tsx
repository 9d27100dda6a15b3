import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';

export function DaySeparator({ instant }: { readonly instant: string }): ReactElement {
  const { t } = useTranslation('messages');
  const today = useToday();
  const { formatCalendarDate } = useDateFormat();
  const ageInDays = differenceInCalendarDays(parseISO(today), instant);
  const recentDayNames = [t('today'), t('yesterday')];
  return (
    <AppText role="heading" variant="groupHeader" color="secondary" style={styles.day}>
      {recentDayNames[ageInDays] ?? formatCalendarDate(instant)}
    </AppText>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: SPACING.md, textAlign: 'center' } });
