import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { warnBeforeClosing } from '../../../api/closeWarning';
import { strings } from '../../../utils/words/strings';

export function useCloseWarning(edited) {
  useEffect(() => (edited ? warnBeforeClosing() : undefined), [edited]);
}

/**
 * While `edited`, asks before the page is left by any route, hardware back included. While
 * `saving` it stays, as there is then nothing to discard and the outcome is still to be told.
 * Returns `leave(navigate)`, for leaving without the question.
 */
export function useLeaveGuard(edited, ask, saving) {
  const navigation = useNavigation();
  const allowed = useRef(false);

  useCloseWarning(edited);
  usePreventRemove(edited || saving, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (allowed.current) proceed();
    else if (!saving) ask(strings.confirmDiscard, proceed);
  });

  return (navigate) => {
    // The user may have gone back while a deletion was under way.
    if (allowed.current || !navigation.isFocused()) return;
    allowed.current = true;
    navigate();
  };
}
