import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Tappable } from '../components/buttons/Tappable';
import { useFontScale } from '../components/screen/useFontScale';
import { useKeyboardShown } from '../components/screen/useKeyboardShown';
import { Icon } from '../components/text/Icon';
import { Text } from '../components/text/Text';
import { fonts } from '../utils/look/fonts';
import {
  CONTENT_WIDTH,
  LOW_SCREEN,
  TAB_BAR_HEIGHT,
  TOUCH_SIZE,
  colors,
  space,
} from '../utils/look/theme';
import { strings } from '../utils/words/strings';

/** Any larger and "Calculator" would not fit a third of the narrowest screen. */
const MAX_LABEL_SCALE = 1.5;
/** iOS has no trait for a tab, so VoiceOver would not say that it can be pressed. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets: { bottom, left, right } }) {
  const fontSize = 14 * Math.min(useFontScale(), MAX_LABEL_SCALE);
  const slim = useWindowDimensions().height < LOW_SCREEN;
  if (useKeyboardShown()) return null;

  return (
    <View style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name.toLowerCase();
          const selected = index === state.index;
          const tone = selected ? 'action' : 'muted';
          return (
            <Tappable
              key={route.key}
              testID={`tab-${name}`}
              role={TAB_ROLE}
              aria-selected={selected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, slim && styles.slim]}
              pressedStyle={styles.pressed}
            >
              <Icon name={name} tone={tone} />
              <Text
                tone={tone}
                allowFontScaling={false}
                style={[selected && fonts.bold, { fontSize }]}
              >
                {strings[name].title}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  tab: {
    flex: 1,
    minHeight: TAB_BAR_HEIGHT - 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  slim: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.xs,
  },
  pressed: { backgroundColor: colors.tint },
});
