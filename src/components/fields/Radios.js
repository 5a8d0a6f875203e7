import { View } from 'react-native';
import { Tappable } from '../buttons/Tappable';

/**
 * One choice of a few `options`, each `{ value, spokenLabel, testID, disabled }` and drawn by
 * `children(option, chosen)`. None need be chosen.
 */
export function Radios({ label, options, value, onChange, optionStyle, children, ...props }) {
  return (
    <View role="radiogroup" aria-label={label} {...props}>
      {options.map((option) => (
        <Tappable
          key={option.value}
          testID={option.testID}
          role="radio"
          aria-label={option.spokenLabel}
          aria-checked={option.value === value}
          disabled={option.disabled}
          onPress={() => onChange(option.value)}
          style={optionStyle}
        >
          {children(option, option.value === value)}
        </Tappable>
      ))}
    </View>
  );
}
