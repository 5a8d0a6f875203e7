import { create } from 'zustand';
import { strings } from '../utils/words/strings';

const SUCCESS_MS = 4000;

/**
 * At most one toast per action, the newest last; only that one shows. So an error outlasts any
 * later success of another action, and goes when it is dismissed or its own action succeeds.
 */
export const useToasts = create(() => ({ toasts: [], sheetIsOpen: false }));

const keepToasts = (keep) => useToasts.setState(({ toasts }) => ({ toasts: toasts.filter(keep) }));

export const dismissToast = (toast) => keepToasts((other) => other !== toast);

export const clearToast = (action) => keepToasts((other) => other.action !== action);

export const setSheetIsOpen = (sheetIsOpen) => useToasts.setState({ sheetIsOpen });

function show(toast) {
  useToasts.setState(({ toasts }) => ({
    toasts: [...toasts.filter((other) => other.isError && other.action !== toast.action), toast],
  }));
}

export function reportSuccess(action) {
  const text = strings.outcomes[action].done;
  if (!text) return clearToast(action);
  const toast = { action, text };
  show(toast);
  setTimeout(() => dismissToast(toast), SUCCESS_MS);
}

export function reportFailure(action, error) {
  const { failed } = strings.outcomes[action];
  const reason = strings.refusals[error?.reason];
  show({ action, text: reason ? `${failed}. ${reason}` : failed, isError: true });
}

/** Runs `work`, tells the user how `action` went, and resolves to whether it succeeded. */
export async function attempt(action, work) {
  try {
    await work();
  } catch (error) {
    reportFailure(action, error);
    return false;
  }
  reportSuccess(action);
  return true;
}
