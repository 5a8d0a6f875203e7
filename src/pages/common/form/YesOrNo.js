import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Answers } from '../../../components/fields/Answers';
import { Question } from '../../../components/fields/Question';
import { Text } from '../../../components/text/Text';
import { space } from '../../../utils/look/theme';
import { strings } from '../../../utils/words/strings';
import { useForm, useFormValue } from './FormContext';
import { endTyping } from './typing';

/** Asks for the enclosing form's yes-or-no field `name`. `options` are those of Answers. */
export function YesOrNo({ name, text, options, onAnswer, ...props }) {
  const { change } = useForm();

  function answer(value) {
    endTyping();
    change({ [name]: value });
    onAnswer();
  }

  return (
    <Question anchor={name} text={text} {...props}>
      <Answers label={text} options={options} value={useFormValue(name)} onChange={answer} />
    </Question>
  );
}

/** The one line that stands for answered questions, with a link that asks them again. */
export function AnsweredLine({ testID, text, marked, spokenChange, onChange }) {
  return (
    <View style={styles.line}>
      <Text
        testID={`${testID}-answer`}
        variant={marked ? 'label' : 'small'}
        tone={marked ? 'notice' : undefined}
        style={styles.text}
      >
        {text}
      </Text>
      <Button
        testID={`${testID}-change`}
        variant="link"
        label={strings.form.change}
        spokenLabel={spokenChange}
        onPress={() => {
          endTyping();
          onChange();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's target takes the gaps above and below, so that the line stays near its field.
  line: { flexDirection: 'row', alignItems: 'center', marginVertical: -space.m },
  text: { flexShrink: 1, paddingVertical: space.m },
});
