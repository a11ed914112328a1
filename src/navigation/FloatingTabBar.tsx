// The rounded tab bar that floats over the tab screens, with a colour for each tab.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SetTabBarVisibleContext } from '@/hooks/useSnackbar';
import { useTabBarOffset } from '@/hooks/useTabBarInset';
import { t } from '@/i18n';
import type { SwatchName } from '@/ui/swatches';
import { useAppTheme } from '@/ui/theme';
import { radii, shadows, sizes, spacing } from '@/ui/tokens';
import { fontFamilies } from '@/ui/typography';

import type { TabParamList } from './routes';

const TABS = {
  Dashboard: { icon: 'home', swatch: 'teal' },
  Map: { icon: 'map', swatch: 'blue' },
  Labels: { icon: 'pricetags', swatch: 'purple' },
  Family: { icon: 'people', swatch: 'pink' },
  Settings: { icon: 'settings', swatch: 'indigo' },
} as const satisfies Record<keyof TabParamList, { icon: IconName; swatch: SwatchName }>;

// Five labels share 320 points. At larger text sizes, iOS magnifies a label on a long press.
const MAX_LABEL_SCALE = 1.15;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { colors, swatches, dark } = useAppTheme();
  const bottom = useTabBarOffset();
  // A shadow cannot separate the bar from the dark cards behind it.
  const borderColor = dark ? colors.divider : colors.surface;
  const isVisible = useIsFocused();
  const setTabBarVisible = use(SetTabBarVisibleContext);

  useEffect(() => setTabBarVisible(isVisible), [isVisible, setTabBarVisible]);

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View style={[styles.container, { bottom }]}>
      <View role="tablist" style={[styles.bar, { backgroundColor: colors.surface, borderColor }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const { icon, swatch } = TABS[name];
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? swatches[swatch].color : colors.textSecondary;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route, isSelected)}
              style={[
                styles.tab,
                { backgroundColor: isSelected ? swatches[swatch].tint : colors.surface },
              ]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <AppText
                variant="pill"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={[!isSelected && styles.unselectedLabel, { color }]}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: sizes.maxOverlayWidth,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderWidth: 1,
    borderRadius: radii.overlay,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  unselectedLabel: { fontFamily: fontFamilies.regular },
});
