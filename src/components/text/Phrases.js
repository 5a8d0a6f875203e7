import { Text as Span, StyleSheet, View } from 'react-native';
import { fonts } from '../../utils/look/fonts';
import { colors } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { Text } from './Text';

const spoken = ({ text, changed }) => (changed ? strings.card.changed(text) : text);

/**
 * `phrases` are `{ text, changed }`. Lines break between them, so a figure keeps its unit beside
 * it. A changed one is marked, and a screen reader is told so.
 */
export function Phrases({ phrases, testID, style, textStyle, ...textProps }) {
  const label = phrases.some(({ changed }) => changed) ? phrases.map(spoken).join(', ') : undefined;
  return (
    <View testID={testID} accessible aria-label={label} style={[styles.phrases, style]}>
      {phrases.map(({ text, changed }, i) => (
        <Text key={i} style={[styles.phrase, textStyle]} {...textProps}>
          {changed ? (
            <Span testID="result-changed" style={styles.changed}>
              {text}
            </Span>
          ) : (
            text
          )}
          {i < phrases.length - 1 && ' · '}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  phrases: { flexDirection: 'row', flexWrap: 'wrap' },
  phrase: { flexShrink: 1, includeFontPadding: false },
  changed: {
    ...fonts.bold,
    color: colors.notice,
    backgroundColor: colors.noticeGround,
    textDecorationLine: 'underline',
  },
});
