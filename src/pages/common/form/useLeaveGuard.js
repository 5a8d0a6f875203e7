import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { warnBeforeClosing } from '../../../api/closeWarning';
import { strings } from '../../../utils/words/strings';

export function useCloseWarning(edited) {
  useEffect(() => (edited ? warnBeforeClosing() : undefined), [edited]);
}

/**
 * While `edited`, asks before the page is left by any route, hardware back included.
 * Returns `leave(navigate)`, for leaving without the question.
 */
export function useLeaveGuard(edited, ask) {
  const navigation = useNavigation();
  const allowed = useRef(false);

  useCloseWarning(edited);
  usePreventRemove(edited, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (allowed.current) proceed();
    else ask(strings.confirmDiscard, proceed);
  });

  return (navigate) => {
    // The user may have gone back while a save was under way.
    if (allowed.current || !navigation.isFocused()) return;
    allowed.current = true;
    navigate();
  };
}
