import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Toast } from '../../../components/feedback/Toast';
import { useCramped } from '../../../components/screen/useKeyboardShown';
import { dismissToast, enterPage, setSheetIsOpen, useToasts } from '../../../stores/toasts';

/** Where both cannot fit, a new toast closes the keyboard, and a rising keyboard hides the toast. */
function LatestToast({ belongsHere }) {
  const toast = useToasts(({ toast }) => (toast && belongsHere(toast) ? toast : null));
  const cramped = useCramped();
  const makeRoom = useEffectEvent(() => cramped && Keyboard.dismiss());
  useEffect(() => {
    if (toast) makeRoom();
  }, [toast]);

  if (!toast || cramped) return null;
  return <Toast {...toast} onDismiss={() => dismissToast(toast)} />;
}

/** Undo is about the calculator, the one page that `offersUndo`. */
export function PageToast({ offersUndo }) {
  const focused = useIsFocused();
  const covered = useToasts((state) => state.sheetIsOpen);
  useLayoutEffect(() => {
    if (focused) enterPage();
  }, [focused]);
  return focused && !covered && <LatestToast belongsHere={({ undo }) => offersUndo || !undo} />;
}

/** Takes error toasts over from the page while a sheet covers it. */
export function SheetToast() {
  useLayoutEffect(() => {
    setSheetIsOpen(true);
    return () => setSheetIsOpen(false);
  }, []);
  return <LatestToast belongsHere={({ isError }) => isError} />;
}
