import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common';
import { textVariants } from '@/constants/theme';
import { useInterruptedPickRecovery } from '@/hooks/editor/useInterruptedPickRecovery';
import { useSessionState } from '@/hooks/useAppStores';
import { usePalette } from '@/hooks/usePalette';
import { useReviewCount } from '@/hooks/moderation/useReviewCount';
import { useSessionEffects } from '@/hooks/useSessionEffects';
import type { TabParamList } from '@/models/navigation';

import { AccountScreen } from '../screens/AccountScreen';
import { NearbyMapScreen } from '../screens/NearbyMapScreen';
import { MyMemoriesScreen } from '../screens/MyMemoriesScreen';
import { ReviewQueueScreen } from '../screens/ReviewQueueScreen';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

function describeTab(
  title: string,
  icon: 'map' | 'albums' | 'shield-checkmark' | 'person-circle',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accentText' : 'textSecondary'}
      />
    ),
  };
}

function describeReviewTab(reviewCount: number): BottomTabNavigationOptions {
  const options = describeTab('Review', 'shield-checkmark');
  if (reviewCount === 0) return options;
  return {
    ...options,
    tabBarAccessibilityLabel: `Review, ${reviewCount} waiting`,
    tabBarBadge: reviewCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : reviewCount,
  };
}

export function TabNavigator() {
  const { colors } = usePalette();
  const insets = useSafeAreaInsets();
  const isModerator = useSessionState((state) => state.profile?.isModerator);
  const reviewCount = useReviewCount();
  useSessionEffects();
  useInterruptedPickRecovery();

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [styles.badge, { color: colors.onAccent }],
      })}
    >
      <Tabs.Screen name="Map" component={NearbyMapScreen} options={describeTab('Map', 'map')} />
      <Tabs.Screen
        name="MyMemories"
        component={MyMemoriesScreen}
        options={describeTab('My memories', 'albums')}
      />
      {isModerator && (
        <Tabs.Screen
          name="ReviewQueue"
          component={ReviewQueueScreen}
          options={describeReviewTab(reviewCount)}
        />
      )}
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={describeTab('Account', 'person-circle')}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // The label extends over its button's padding, which four tabs need on a 320 pt screen.
  label: { ...textVariants.captionStrong, fontSize: 11, marginHorizontal: -5, maxWidth: '120%' },
  // Anchored at its start, so that a longer count grows away from the icon.
  badge: { start: 26, end: 'auto', fontSize: 11, fontWeight: '700' },
});
