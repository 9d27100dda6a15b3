import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { ContentColumn } from '@/components/Layout/ContentColumn';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.jobs', icon: 'clipboard-outline' },
  { routeName: 'map', labelKey: 'tabs.map', icon: 'map-outline' },
  { routeName: 'scan', labelKey: 'tabs.scan', icon: 'scan-outline' },
  { routeName: 'sites', labelKey: 'tabs.sites', icon: 'business-outline' },
  { routeName: 'profile', labelKey: 'tabs.profile', icon: 'person-circle-outline' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ContentColumn role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={icon} size={25} color={isSelected ? 'icon' : 'secondary'} />
              <AppText
                variant="captionStrong"
                color={isSelected ? 'accent' : 'secondary'}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </ContentColumn>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm },
}));
