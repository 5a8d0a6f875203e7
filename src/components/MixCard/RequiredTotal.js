import { Text } from 'react-native';
import { finerText } from '../../utils/mix/figures';
import { withMark } from '../../utils/numbers/decimal';
import { strings } from '../../utils/words/strings';

/** Area mode's required total, to be nested in a line of text. */
export function RequiredTotal({ figure, unit, mark }) {
  const finer = figure && finerText(figure, unit, mark);
  return (
    <>
      {finer && (
        <>
          <Text testID="result-required-fine">{finer}</Text> ≈{' '}
        </>
      )}
      <Text testID="result-required">
        {figure ? withMark(figure.rounded, mark) : strings.noAmount}
      </Text>
      {`\u00a0${unit}`}
    </>
  );
}
