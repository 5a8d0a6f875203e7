import { ScrollView, StyleSheet } from 'react-native';
import { decimalMark } from '../../api/locale';
import { Text } from '../../components/text/Text';
import { colors, radius, space } from '../../utils/look/theme';
import { describeEdit } from '../../utils/words/describeParameters';
import { useFormState } from '../common/form/FormContext';

/** What Save would change in the `stored` material's recipe. */
export function RecipeChanges({ stored }) {
  const text = useFormState(
    ({ values, obstacle }) => !obstacle && describeEdit(stored, values, decimalMark),
  );
  if (!text) return null;
  return (
    <ScrollView
      tabIndex={0}
      style={styles.box}
      bounces={false}
      persistentScrollbar
      keyboardShouldPersistTaps="always"
    >
      <Text testID="material-changes" variant="label" tone="notice" style={styles.text}>
        {text}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A long list scrolls, and leaves most of the room to the form.
  box: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '25%',
    marginHorizontal: space.m,
    marginTop: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.noticeGround,
  },
  text: { paddingHorizontal: space.m, paddingVertical: space.s },
});
