import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useSession } from '@/hooks/useSession';

export function DaySeparator({ instant }: { readonly instant: string }): ReactElement {
  const { t } = useTranslation('messages');
  const { store } = useSession();
  const { formatCalendarDate } = useDateFormat();
  const ageInDays = differenceInCalendarDays(store.getNow(), instant);
  const recentDayNames = [t('today'), t('yesterday')];
  return (
    <AppText role="heading" variant="groupHeader" color="secondary" style={styles.day}>
      {recentDayNames[ageInDays] ?? formatCalendarDate(instant)}
    </AppText>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: SPACING.md, textAlign: 'center' } });
