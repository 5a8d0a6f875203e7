import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { Toast } from '../../../components/feedback/Toast';
import { dismissToast, setSheetIsOpen, useToasts } from '../../../stores/toasts';

function LatestToast({ errorsOnly }) {
  const toast = useToasts((state) => state.toast);
  if (!toast || (errorsOnly && !toast.isError)) return null;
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
