import { useId, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { DIGIT_WIDTH, colors, space, textSizes, typography } from '../../utils/look/theme';
import { LiveText } from '../feedback/LiveText';
import { useFontScale } from '../screen/useFontScale';
import { Text } from '../text/Text';
import { controlStyles } from './controlStyles';
import { useRowCell } from './FieldRow';
import { useFieldFocus } from './FormScroll';

const SUFFIX_LETTER_WIDTH = 10;

/**
 * A labelled input with its message. `suffix` is its unit, `marked` highlights it, and `children`
 * go beneath. In a FieldRow it takes `width`, or more when its text would not fit in that.
 */
export function TextField({
  label,
  value,
  error,
  suffix,
  marked,
  width = 120,
  multiline,
  testID,
  children,
  ...inputProps
}) {
  const field = useRef(null);
  const errorId = useId();
  const focus = useFieldFocus();
  const [focused, setFocused] = useState(false);
  const fontScale = useFontScale();
  const text = value ?? '';
  const suffixWidth = suffix ? suffix.length * SUFFIX_LETTER_WIDTH + space.xs : 0;
  const textWidth = Math.ceil(text.length * DIGIT_WIDTH * textSizes.input);
  const cell = useRowCell(Math.max(width, textWidth + suffixWidth + 2 * space.m + 2));

  useLayoutEffect(() => {
    if (!focused) return undefined;
    const view = field.current;
    focus.follow(view);
    return () => focus.release(view);
  }, [focus, focused, error]);

  return (
    <View ref={field} collapsable={false} style={[controlStyles.field, cell]}>
      <Text variant="label">{label}</Text>
      <View>
        <TextInput
          testID={testID}
          aria-label={suffix ? `${label}, ${suffix}` : label}
          aria-invalid={Boolean(error)}
          aria-describedby={error && errorId}
          value={text}
          multiline={multiline}
          autoComplete="off"
          returnKeyType={multiline ? 'default' : 'done'}
          disableFullscreenUI
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            controlStyles.box,
            styles.input,
            multiline && [styles.multiline, { minHeight: 104 * fontScale }],
            suffix && { paddingRight: space.m + suffixWidth * fontScale },
            marked && styles.marked,
            focused && controlStyles.focused,
            error && styles.invalid,
            error && focused && styles.invalidFocused,
          ]}
          {...inputProps}
        />
        {suffix && (
          <View aria-hidden style={styles.suffix}>
            <Text tone="muted">{suffix}</Text>
          </View>
        )}
      </View>
      {error && (
        <LiveText id={errorId} testID={`${testID}-error`} variant="label" tone="error">
          {error}
        </LiveText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, paddingHorizontal: space.m, paddingVertical: space.s },
  multiline: { ...typography.body, textAlignVertical: 'top' },
  marked: { backgroundColor: colors.noticeGround, borderColor: colors.notice },
  invalid: { borderColor: colors.error },
  invalidFocused: { boxShadow: `inset 0 0 0 1.5px ${colors.error}` },
  suffix: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.m,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
