import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { contained } from '../../../components/screen/contained';
import { useFontScale } from '../../../components/screen/useFontScale';
import { changeForm, useCalculator } from '../../../stores/calculator';
import { slowScale } from '../../../utils/look/cardLayout';
import {
  BORDERS,
  CLEAR_WIDTH,
  FIELD_PADDING,
  sizeToShow,
  suffixWidth,
} from '../../../utils/look/fieldLayout';
import { fonts } from '../../../utils/look/fonts';
import { TOUCH_SIZE, space } from '../../../utils/look/theme';
import { isByKits } from '../../../utils/mix/modes';
import { suffixOf } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { BoundField } from '../../common/form/BoundField';

/**
 * The same with the keyboard up or down. On iOS a new size ends the selection that a tap has just
 * made, so typing 5 over 3.3 would give 53.3.
 */
const TEXT_SIZE = 26;

/** The height of the amount's row. */
export const amountHeight = (compact) => (compact ? 0 : TOUCH_SIZE + space.s);

const selectKitsLabel = ({ form, input }) =>
  isByKits(input) ? strings.form.kitsOf(`${form.kitSize} ${form.kitUnit}`) : null;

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
export function AmountInput({ name }) {
  const input = useRef(null);
  const [boxWidth, setBoxWidth] = useState(Infinity);
  const fontScale = useFontScale();
  const largest = Math.round(TEXT_SIZE * slowScale(fontScale));
  const suffix = useCalculator(({ form }) => suffixOf(name, form, form[name]));
  const label = useCalculator(selectKitsLabel);
  const room =
    boxWidth - 2 * FIELD_PADDING - BORDERS - CLEAR_WIDTH - suffixWidth(suffix) * fontScale;
  const fontSize = useCalculator(({ form }) => sizeToShow(form[name] || '0', room, largest));

  return (
    <BoundField
      ref={input}
      name={name}
      label={label}
      suffix={suffix}
      width={140}
      grow={4}
      clear={<ClearButton name={name} input={input} />}
      onBoxLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setBoxWidth(nativeEvent.layout.width)
      }
      allowFontScaling={false}
      style={[contained, styles.input, { fontSize }]}
    />
  );
}

const styles = StyleSheet.create({ input: { ...fonts.medium, width: '100%', height: '100%' } });
