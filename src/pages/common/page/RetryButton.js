import { Button } from '../../../components/buttons/Button';
import { useSinglePress } from '../../../components/buttons/useSinglePress';
import { strings } from '../../../utils/words/strings';

export function RetryButton({ onRetry, variant = 'primary' }) {
  const [retry] = useSinglePress(onRetry);
  return <Button testID="retry" variant={variant} label={strings.actions.retry} onPress={retry} />;
}
