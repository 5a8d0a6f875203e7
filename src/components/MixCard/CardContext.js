import { createContext, useContext } from 'react';
import { Text } from 'react-native';

/** Each row's `rounded`, `finer` and `side` texts, by amount. */
export const CardContext = createContext(null);

/** One text of a row, as a bare string. Most keystrokes render these and no view around them. */
export const RowText = ({ name, part }) => useContext(CardContext)[name][part];

const ENDINGS = { rounded: '', finer: '-fine', side: '-side' };

export const resultID = (name, part) =>
  `result-${name === 'grandTotal' ? 'total' : name}${ENDINGS[part]}`;

/** A RowText within a line. The total of an Area job is also the `required` one. */
export function Digits({ name, part, required }) {
  const text = <RowText name={name} part={part} />;
  return (
    <Text testID={resultID(name, part)}>
      {required ? <Text testID={resultID('required', part)}>{text}</Text> : text}
    </Text>
  );
}
