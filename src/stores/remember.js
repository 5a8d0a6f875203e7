import { watchAppState } from '../api/appState';
import { decimalMark } from '../api/locale';
import { storage } from '../api/storage';
import { afterLongAway } from '../utils/calculator/calculation';
import { carryOn, fromSettings, isLongAway, toSettings } from '../utils/calculator/remembered';
import { afterPause } from '../utils/work/afterPause';
import { followMaterial, update, updateWithUndo, useCalculator } from './calculator';
import { useMaterials } from './materials';
import { attempt } from './toasts';

// Keeps the calculation in the settings, so that it outlives the app.

const PAUSE_MS = 500;

const { getState, getInitialState } = useCalculator;

/** The calculator's `state` that was last stored or read, and the time that is stored with it. */
let stored = {};

/** Returns to the stored calculation. One that was begun after a failed start carries on. */
export function resume(settings) {
  const begun = getState();
  update(fromSettings(settings, useMaterials.getState().byId, decimalMark, Date.now()));
  followMaterial();
  stored = { state: getState(), leftAt: settings.calculation?.leftAt ?? null };
  if (begun !== getInitialState()) updateWithUndo(carryOn(getState(), begun, decimalMark));
}

function store() {
  const [state, leftAt] = [getState(), Date.now()];
  async function write({ settings, putSettings }) {
    // A tab that was only looked at must not replace what another browser tab has stored since.
    if (state === stored.state && settings.calculation?.leftAt !== stored.leftAt) return false;
    await putSettings(toSettings(state, decimalMark, leftAt));
    return true;
  }
  attempt('remember', async () => {
    if (await storage.transaction(write)) stored = { state, leftAt };
  });
}

/** Stores the calculation after each pause and on leaving, until the returned function is called. */
export function keepRemembering() {
  const pause = afterPause(PAUSE_MS, store);
  let leftAt;

  const stopFollowing = useCalculator.subscribe((state, previous) => {
    pause.touch();
    if (state.material.id === previous.material.id && state.form.mode === previous.form.mode)
      return;
    pause.cancel();
    store();
  });

  const stopWatching = watchAppState({
    onLeave() {
      leftAt = Date.now();
      pause.cancel();
      store();
    },
    onReturn() {
      if (!isLongAway(leftAt, Date.now())) return;
      const wasStored = getState() === stored.state;
      update(afterLongAway(getState(), decimalMark));
      if (!wasStored) return;
      // The user changed nothing, and a start from the stored time of leaving would do the same.
      stored.state = getState();
      pause.cancel();
    },
  });

  return () => {
    pause.cancel();
    stopFollowing();
    stopWatching();
  };
}
