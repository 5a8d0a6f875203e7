import { Button } from '../../components/Button';
import { useSinglePress } from '../../components/useSinglePress';
import { strings } from '../../utils/strings';

export function RetryButton({ onRetry, variant = 'primary' }) {
  const retry = useSinglePress(onRetry);
  return <Button testID="retry" variant={variant} label={strings.actions.retry} onPress={retry} />;
}
