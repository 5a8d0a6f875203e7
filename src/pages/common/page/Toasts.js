import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { Toast } from '../../../components/feedback/Toast';
import { dismissToast, setSheetIsOpen, useToasts } from '../../../stores/toasts';

function NewestToast({ errorsOnly }) {
  const toast = useToasts(({ toasts }) =>
    toasts.filter((each) => each.isError || !errorsOnly).pop(),
  );
  return (
    toast && (
      <Toast text={toast.text} isError={toast.isError} onDismiss={() => dismissToast(toast)} />
    )
  );
}

export function PageToast() {
  const focused = useIsFocused();
  const covered = useToasts((state) => state.sheetIsOpen);
  return focused && !covered && <NewestToast />;
}

/** Takes error toasts over from the page while a sheet covers it. */
export function SheetToast() {
  useLayoutEffect(() => {
    setSheetIsOpen(true);
    return () => setSheetIsOpen(false);
  }, []);
  return <NewestToast errorsOnly />;
}
