import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CLEAR_WIDTH, FIELD_PADDING, suffixWidth } from '../../utils/look/fieldLayout';
import { TOUCH_SIZE, colors, radius, space, typography } from '../../utils/look/theme';
import { useFontScale } from '../screen/useFontScale';
import { Text } from '../text/Text';
import { BaseInput } from './BaseInput';
import { controlStyles } from './controlStyles';
import { useBoxHeight, useRowCell } from './FieldRow';
import { useAnchor, useAutoScroll } from './FormScroll';

/**
 * A labelled box around an `Input`, a NumberInput or a WordsInput. `suffix` is its
 * unit, `clear` a button inside it and `end` a picker at its end. `marked` highlights it, and
 * `error`, which `asks` if it is a question, is shown by the element `errorId`.
 * In a FieldRow it takes `width` and a share of `grow`. The form can reveal it by its `anchor`.
 */
export function TextField({
  Input,
  label,
  spokenLabel = label,
  anchor,
  error,
  errorId,
  asks,
  suffix,
  clear,
  end,
  marked,
  width = 120,
  grow,
  multiline,
  style,
  onChangeText,
  onBlur,
  onBoxLayout,
  ...inputProps
}) {
  const field = useRef(null);
  const box = useRef(null);
  const autoScroll = useAutoScroll();
  const [focused, setFocused] = useState(false);
  const fontScale = useFontScale();
  const cell = useRowCell(width, grow);
  const height = useBoxHeight();
  const invalid = error && !asks;
  const right = FIELD_PADDING + (clear ? CLEAR_WIDTH : 0);

  useAnchor(field, anchor);
  useLayoutEffect(
    () => (focused ? autoScroll.followField([field.current, box.current]) : undefined),
    [autoScroll, focused],
  );

  return (
    <View ref={field} collapsable={false} style={[controlStyles.field, cell]}>
      {label && <Text variant="label">{label}</Text>}
      <View
        ref={box}
        collapsable={false}
        onLayout={onBoxLayout}
        style={[
          controlStyles.box,
          styles.box,
          height,
          marked && styles.marked,
          invalid && styles.invalid,
        ]}
      >
        <BaseInput
          as={Input}
          label={suffix ? `${spokenLabel}, ${suffix}` : spokenLabel}
          aria-invalid={Boolean(error)}
          aria-describedby={error && errorId}
          // A phone's screen reader ignores the two above.
          accessibilityHint={error}
          multiline={multiline}
          returnKeyType={multiline ? 'default' : 'done'}
          onChangeText={(text) => {
            autoScroll.noteTyping();
            onChangeText(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          style={[
            styles.input,
            multiline && [styles.multiline, { minHeight: 88 * fontScale }],
            { paddingRight: right + (end ? 0 : suffixWidth(suffix) * fontScale) },
            style,
          ]}
          {...inputProps}
        />
        {suffix && !end && (
          <View aria-hidden style={[styles.over, styles.suffix, { right }]}>
            <Text variant="small">{suffix}</Text>
          </View>
        )}
        {clear && <View style={[styles.over, styles.clear]}>{clear}</View>}
        {end}
        {/* On a view of its own: on Android a shadow on the input would cost it its padding. */}
        {focused && <View style={[styles.ring, invalid && styles.invalid]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row' },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    paddingLeft: FIELD_PADDING,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  multiline: { ...typography.body, paddingVertical: space.s, textAlignVertical: 'top' },
  marked: { backgroundColor: colors.noticeGround, borderColor: colors.notice },
  invalid: { borderColor: colors.error },
  over: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  suffix: { pointerEvents: 'none' },
  clear: { right: 0, pointerEvents: 'box-none' },
  ring: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    borderWidth: 2,
    borderColor: colors.action,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
});
