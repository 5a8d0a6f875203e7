import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Toast } from '../../../components/feedback/Toast';
import { useCramped } from '../../../components/screen/useKeyboardShown';
import { dismissToast, setSheetIsOpen, useToasts } from '../../../stores/toasts';

/** Where a toast and the keyboard cannot both fit, the later of the two has the room. */
function LatestToast({ errorsOnly }) {
  const toast = useToasts((state) => (errorsOnly && !state.toast?.isError ? null : state.toast));
  const cramped = useCramped();
  const makeRoom = useEffectEvent(() => cramped && Keyboard.dismiss());
  useEffect(() => {
    if (toast) makeRoom();
  }, [toast]);

  if (!toast || cramped) return null;
  return <Toast {...toast} onDismiss={() => dismissToast(toast)} />;
}

export function PageToast() {
  const focused = useIsFocused();
  const covered = useToasts((state) => state.sheetIsOpen);
  return focused && !covered && <LatestToast />;
}

/** Takes error toasts over from the page while a sheet covers it. */
export function SheetToast() {
  useLayoutEffect(() => {
    setSheetIsOpen(true);
    return () => setSheetIsOpen(false);
  }, []);
  return <LatestToast errorsOnly />;
}
