import { useRef } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { LiveText } from '../../../components/feedback/LiveText';
import { controlStyles } from '../../../components/fields/controlStyles';
import { useKeptInView } from '../../../components/fields/FormScroll';
import { Question } from '../../../components/fields/Question';
import { Text } from '../../../components/text/Text';
import { messageIdOf, testIDOf, useFieldLabel, useForm } from './FormContext';
import { useMessage } from './typing';

function Fault({ label, text, id, testID, children }) {
  const view = useRef(null);
  useKeptInView(view, true);
  return (
    <View ref={view} collapsable={false} style={controlStyles.field}>
      <Text variant="label" tone="error">
        {label && `${label}: `}
        <LiveText id={id} testID={testID} variant="label" tone="error">
          {text}
        </LiveText>
      </Text>
      {children}
    </View>
  );
}

/** A field's error or question, with its answers. Under a row of fields, an error is `named`. */
export function FieldMessage({ name, named }) {
  const form = useForm();
  const testID = testIDOf(form, name);
  const label = useFieldLabel(name);
  const message = useMessage(name);
  if (!message) return null;

  const ids = { id: messageIdOf(form, name), testID: `${testID}-error` };
  const answers = message.answers && (
    <ButtonRow>
      {message.answers.map((answer) => (
        <Button
          key={answer.label}
          testID={`${testID}-${answer.id ?? 'reading'}`}
          label={answer.label}
          spokenLabel={answer.spokenLabel}
          onPress={() => form.change(answer.changes)}
        />
      ))}
    </ButtonRow>
  );
  return message.asks ? (
    <Question anchor={name} {...ids} text={message.error}>
      {answers}
    </Question>
  ) : (
    <Fault {...ids} label={named && label} text={message.error}>
      {answers}
    </Fault>
  );
}
