import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { contained } from '../../../components/screen/contained';
import { useFontScale } from '../../../components/screen/useFontScale';
import { changeForm, useCalculator } from '../../../stores/calculator';
import { INPUT_FIELDS } from '../../../utils/fields/fields';
import {
  CLEAR_WIDTH,
  FIELD_PADDING,
  sizeToShow,
  suffixWidth,
} from '../../../utils/look/fieldLayout';
import { fonts } from '../../../utils/look/fonts';
import { TOUCH_SIZE } from '../../../utils/look/theme';
import { strings } from '../../../utils/words/strings';
import { BoundField } from '../../common/form/BoundField';

/** Never larger than the amounts on the card. */
const SIZES = {
  roomy: { text: 28, height: 56 },
  tight: { text: 22, height: TOUCH_SIZE },
  compact: { text: 18, height: TOUCH_SIZE },
};

function ClearButton({ name, input }) {
  const hasText = useCalculator(({ form }) => Boolean(form[name]));
  function clear() {
    changeForm({ [name]: null });
    input.current.focus();
  }
  return (
    hasText && (
      <IconButton
        testID="input-clear"
        icon="clear"
        tone="muted"
        label={strings.form.clear(strings.fields[name])}
        onPress={clear}
      />
    )
  );
}

/** The one large field. It keeps its width, and sets a long number smaller, so that nothing moves. */
export function AmountInput({ name, density }) {
  const input = useRef(null);
  const [boxWidth, setBoxWidth] = useState(Infinity);
  const fontScale = useFontScale();
  const { text, height } = SIZES[density];
  const largest = Math.round((text * (fontScale + 1)) / 2);
  const suffix = useCalculator(({ form }) => INPUT_FIELDS[name].unit(form));
  const room = boxWidth - 2 * FIELD_PADDING - 2 - CLEAR_WIDTH - suffixWidth(suffix) * fontScale;
  const fontSize = useCalculator(({ form }) => sizeToShow(form[name] || '0', room, largest));

  return (
    <BoundField
      ref={input}
      name={name}
      suffix={suffix}
      width={150}
      grow={4}
      clear={<ClearButton name={name} input={input} />}
      onBoxLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setBoxWidth(nativeEvent.layout.width)
      }
      allowFontScaling={false}
      boxStyle={{ height: 2 + Math.max(height, Math.ceil(1.2 * largest) + 8) }}
      style={[contained, styles.input, { fontSize }]}
    />
  );
}

const styles = StyleSheet.create({ input: { ...fonts.medium, width: '100%', height: '100%' } });
