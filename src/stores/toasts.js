import { create } from 'zustand';
import { logError } from '../api/log';
import { Refusal } from '../utils/Refusal';
import { strings } from '../utils/words/strings';

const SUCCESS_MS = 4000;
const UNDO_MS = 10000;

/** These actions open or close a page, so their success is told on the page that comes next. */
const LEAD_TO_ANOTHER_PAGE = ['saveMaterial', 'duplicateMaterial', 'deleteRecord'];

/** The latest outcome, as a `toast` of `{ action, text, isError, undo }`. An error has no time limit. */
export const useToasts = create(() => ({ toast: null, forNextPage: false, sheetIsOpen: false }));

function clearIf(test) {
  const { toast } = useToasts.getState();
  if (toast && test(toast)) useToasts.setState({ toast: null });
}

export const dismissToast = (toast) => clearIf((shown) => shown === toast);

export const clearToast = (action) => clearIf((shown) => shown.action === action);

/** An error ends with the page or sheet that raised it. Missing materials concern every page. */
const clearErrorToast = () =>
  clearIf(({ isError, action }) => isError && action !== 'loadMaterials');

/** Ends the toast of the page that was left. An Undo waits for the calculator to come back. */
export function enterPage() {
  clearErrorToast();
  if (useToasts.getState().forNextPage) useToasts.setState({ forNextPage: false });
  else clearIf(({ isError, undo }) => !isError && !undo);
}

export function setSheetIsOpen(sheetIsOpen) {
  clearErrorToast();
  useToasts.setState({ sheetIsOpen });
}

/** `text` replaces the action's usual words; `undo` adds a button that calls it. */
export function reportSuccess(action, { text = strings.outcomes[action].done, undo } = {}) {
  if (!text) return clearToast(action);
  const toast = { action, text, undo };
  useToasts.setState({ toast, forNextPage: LEAD_TO_ANOTHER_PAGE.includes(action) });
  setTimeout(() => dismissToast(toast), undo ? UNDO_MS : SUCCESS_MS);
}

/** A refusal is told with its reason. Any other error is unexpected, and is logged too. */
export function reportFailure(action, error) {
  const { failed } = strings.outcomes[action];
  const refused = error instanceof Refusal;
  if (!refused || error.cause) logError(action, error.cause ?? error);
  // Remembering runs unasked, so its failure must not replace the toast of the user's own action.
  if (action === 'remember' && useToasts.getState().toast) return;
  const text = refused ? `${failed}. ${strings.refusals[error.reason]}` : failed;
  useToasts.setState({ toast: { action, text, isError: true } });
}

/** Resolves to what `work` does. If that fails, it tells the user and resolves to false. */
export async function orReport(action, work) {
  try {
    return await work();
  } catch (error) {
    reportFailure(action, error);
    return false;
  }
}

/** Runs `work`, tells the user how `action` went, and resolves to whether it succeeded. */
export const attempt = (action, work) =>
  orReport(action, async () => {
    await work();
    reportSuccess(action);
    return true;
  });
