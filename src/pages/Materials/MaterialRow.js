import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { IconButton } from '../../components/buttons/IconButton';
import { Tappable } from '../../components/buttons/Tappable';
import { MixBar } from '../../components/MixBar';
import { useFontScale } from '../../components/screen/useFontScale';
import { SplitLine } from '../../components/text/SplitLine';
import { Text } from '../../components/text/Text';
import { TOUCH_SIZE, space } from '../../utils/look/theme';
import {
  describeCoverageValue,
  describeExtras,
  describeKit,
  describeMeasure,
  describeParts,
  joinPhrases,
} from '../../utils/words/describe';
import { isolate } from '../../utils/words/isolate';
import { strings } from '../../utils/words/strings';
import { rowStyle, tinted } from '../common/list/rowStyle';

const words = strings.materials;

/** Unless a line wraps. */
export const ROW_HEIGHT = 2 * TOUCH_SIZE + 1;

/** With less room than this for the details, the buttons drop to a line of their own. */
const DETAILS_WIDTH = 130;

/** `actions` has `use`, `edit`, `duplicate` and `delete`, each taking the material. */
export const MaterialRow = memo(function MaterialRow({ material, actions, ...place }) {
  const [pressed, setPressed] = useState(false);
  const flexBasis = DETAILS_WIDTH * useFontScale();
  const use = {
    onPress: () => actions.use(material),
    // The whole row is tinted instead, whichever part is pressed.
    pressedStyle: null,
    onPressIn: () => setPressed(true),
    onPressOut: () => setPressed(false),
  };
  const button = (name, label) => (
    <IconButton
      testID={`material-${name}`}
      icon={name}
      tone="muted"
      size={22}
      label={`${label} ${material.name}`}
      onPress={() => actions[name](material)}
    />
  );

  return (
    // A thumb may land anywhere on the row. A keyboard or a screen reader has its first line.
    <Tappable
      testID="material-row"
      accessible={false}
      role={undefined}
      tabIndex={-1}
      style={[rowStyle(place), pressed && tinted]}
      {...use}
    >
      <Tappable testID="material-use" accessibilityHint={words.use} style={styles.main} {...use}>
        <SplitLine
          variant="strong"
          start={isolate(material.name)}
          end={describeParts(material, decimalMark)}
        />
        <MixBar recipe={material} />
      </Tappable>
      <View style={styles.foot}>
        <Text variant="small" style={[styles.details, { flexBasis }]}>
          {joinPhrases(
            `${material.unit}, ${describeMeasure(material.unit)}`,
            ...describeExtras(material, decimalMark),
            describeCoverageValue(material, decimalMark),
            describeKit(material, decimalMark),
          )}
        </Text>
        <View style={styles.buttons}>
          {button('edit', words.edit)}
          {button('duplicate', words.duplicate)}
          {button('delete', strings.actions.delete)}
        </View>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  main: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'flex-end',
    gap: 6,
    paddingTop: 10,
    paddingHorizontal: space.m,
  },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.m },
  details: { flexGrow: 1, flexShrink: 1, paddingVertical: space.s, paddingRight: space.xs },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
