import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import type { TabName } from '../../navigation/routes';
import CountBadge from '../kit/CountBadge';
import Icon from '../kit/Icon';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';

const ICONS = {
  Home: 'home',
  Shortlist: 'heart',
  Advisor: 'sparkles',
  Messages: 'chatbubbles',
  Profile: 'person',
} as const satisfies Record<TabName, string>;

export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isOpen = index === state.index;
        const ink = isOpen ? 'green' : 'muted';
        const open = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Tappable key={name} role="tab" aria-selected={isOpen} onPress={open} style={styles.tab}>
            <View style={[styles.disc, isOpen && styles.openDisc]}>
              <Icon name={isOpen ? ICONS[name] : `${ICONS[name]}-outline`} color={ink} />
              <CountBadge
                count={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
                style={styles.badge}
              />
            </View>
            <Words type="tab" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`common.tabs.${name}`)}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.divider,
    backgroundColor: theme.colors.slab,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: theme.space.sm, paddingBottom: 6 },
  disc: { paddingHorizontal: theme.space.lg, paddingVertical: 3, borderRadius: theme.radius.tile },
  badge: { position: 'absolute', top: -4, left: 32 },
  openDisc: { backgroundColor: theme.colors.mint },
});
