import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/contexts/ThemeContext';
import { useQuery } from '@/hooks/useQuery';
import { RADIUS, SPACING } from '@/theme/layout';

const TABS = [
  { name: 'Today', icon: 'sunny' },
  { name: 'Batches', icon: 'leaf' },
  { name: 'Tasks', icon: 'calendar' },
  { name: 'Seasons', icon: 'albums' },
] as const;
const MAX_BADGE_COUNT = 99;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { data: dueCount = 0 } = useQuery(services =>
    services.today.countDueTasks()
  );
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        const badgeCount = name === 'Today' ? dueCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            label={badgeCount > 0 ? `${name}, ${badgeCount} due` : name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={22}
                color={color}
              />
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <AppText
                    variant="overline"
                    color="onGermination"
                    maxFontSizeMultiplier={1}
                  >
                    {badgeCount > MAX_BADGE_COUNT
                      ? `${MAX_BADGE_COUNT}+`
                      : badgeCount}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              variant={isSelected ? 'smallStrong' : 'small'}
              color={color}
              isCompact
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    top: -4,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.germination,
  },
}));
