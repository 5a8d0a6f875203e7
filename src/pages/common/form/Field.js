import { View } from 'react-native';
import { controlStyles } from '../../../components/fields/controlStyles';
import { FieldRow } from '../../../components/fields/FieldRow';
import { Text } from '../../../components/text/Text';
import { widthToShow } from '../../../utils/look/fieldLayout';
import { BoundField } from './BoundField';
import { FieldMessage } from './FieldMessage';
import { useForm, useFormState } from './FormContext';

/**
 * The input of a field, for a row of Fields. A number takes more than `width` when it needs to.
 * `endWidth` is the room that its `end` takes.
 */
export function FieldInput({ name, width = 120, endWidth = 0, suffix: ownSuffix, ...props }) {
  const { kind, unit } = useForm().fields[name];
  const suffix = useFormState(({ form }) => ownSuffix ?? unit?.(form));
  const needed = useFormState(({ form }) =>
    kind === 'number'
      ? Math.max(width, widthToShow(form[name] ?? '', endWidth ? '' : suffix) + endWidth)
      : width,
  );
  return <BoundField name={name} suffix={suffix} width={needed} {...props} />;
}

/** Fields in a row, over their messages and a hint. Give `children` to lay the inputs out yourself. */
export function Fields({ names, hint, height, children }) {
  return (
    <View style={controlStyles.field}>
      <FieldRow height={height}>
        {children ?? names.map((name) => <FieldInput key={name} name={name} />)}
      </FieldRow>
      {names.map((name) => (
        <FieldMessage key={name} name={name} named={names.length > 1} />
      ))}
      {hint && <Text variant="small">{hint}</Text>}
    </View>
  );
}

/** One field of the enclosing form, with its label, unit and message. */
export function Field({ name, hint, ...props }) {
  return (
    <Fields names={[name]} hint={hint}>
      <FieldInput name={name} {...props} />
    </Fields>
  );
}
