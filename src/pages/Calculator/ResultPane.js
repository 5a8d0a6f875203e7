import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Disclaimer } from '../../components/MixCard/Disclaimer';
import { useKeyboardRisen } from '../../components/screen/useKeyboardShown';
import { SLIM_REACH, TOUCH_SIZE, colors, space } from '../../utils/look/theme';
import { CalculatorHeader } from './CalculatorHeader';
import { ResultCard } from './ResultCard';

/**
 * The header and the card, over the disclaimer. Where height runs out they scroll in their own
 * place: to the first amount while the user types, and back to the header afterwards.
 */
export function ResultPane({ layout, onStatusPress }) {
  const { sideBySide, sides, width, compact, name, rowsHeight, typing } = layout;
  const scroll = useRef(null);
  const content = useRef(null);
  const rows = useRef(null);
  const settle = useCallback(() => {
    const scrollTo = (y) => scroll.current?.scrollTo({ y, animated: false });
    // Where all rows fit, the scroll view stops at its end before the first row is at its top.
    if (typing) rows.current?.measureLayout(content.current, (left, top) => scrollTo(top));
    else scrollTo(0);
  }, [typing]);
  useKeyboardRisen(settle);
  const padding = sideBySide ? { paddingLeft: sides.paddingLeft } : sides;

  return (
    <View style={sideBySide ? [styles.beside, { width: sides.paddingLeft + width }] : styles.above}>
      <ScrollView
        ref={scroll}
        style={styles.scroll}
        bounces={false}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        onLayout={settle}
        onContentSizeChange={settle}
      >
        <View ref={content} collapsable={false}>
          <View style={[styles.header, compact && styles.slimHeader, padding]}>
            <View
              style={[styles.ground, styles.behindHeader, compact && styles.behindSlimHeader]}
            />
            <CalculatorHeader slim={compact} name={name.text} smallName={name.small} />
          </View>
          <View style={padding}>
            <View style={[styles.ground, { height: compact ? SLIM_REACH : TOUCH_SIZE }]} />
            <ResultCard
              pageWidth={width}
              rowsRef={rows}
              rowsHeight={rowsHeight}
              compact={compact}
              onStatusPress={onStatusPress}
            />
          </View>
        </View>
      </ScrollView>
      <View style={padding}>
        <Disclaimer short={compact} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It gives way long before the form does.
  above: { flexShrink: 1000, minHeight: 2 * TOUCH_SIZE, backgroundColor: colors.page },
  beside: { paddingBottom: space.xs, backgroundColor: colors.header },
  scroll: { flexGrow: 0 },
  // The slim header's targets lie over the card's caption, so its ground ends above them.
  header: { zIndex: 1 },
  slimHeader: { marginBottom: -SLIM_REACH },
  ground: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.header },
  behindHeader: { bottom: 0 },
  behindSlimHeader: { bottom: SLIM_REACH },
});
