import { watchAppState } from '../api/appState';
import { decimalMark } from '../api/locale';
import { storage } from '../api/storage';
import { fromSettings, isLongAway, toSettings } from '../utils/calculator/remembered';
import { afterPause } from '../utils/work/afterPause';
import { followMaterial, update, useCalculator } from './calculator';
import { useMaterials } from './materials';
import { attempt } from './toasts';

// Keeps the calculation in the settings, so that it outlives the app.

const PAUSE_MS = 500;

/** Returns to the stored calculation, unless the user has already begun another. */
export function resume(settings) {
  if (useCalculator.getState() !== useCalculator.getInitialState()) return;
  update(fromSettings(settings, useMaterials.getState().byId, decimalMark, Date.now()));
  followMaterial();
}

/** Stores the calculation after each pause and on leaving, until the returned function is called. */
export function keepRemembering() {
  const pause = afterPause(PAUSE_MS, store);
  let leftAt;

  function store() {
    pause.cancel();
    const settings = toSettings(useCalculator.getState(), decimalMark, Date.now());
    attempt('remember', () => storage.transaction(({ putSettings }) => putSettings(settings)));
  }

  const stopFollowing = useCalculator.subscribe((state, previous) => {
    pause.touch();
    if (state.material.id !== previous.material.id || state.form.mode !== previous.form.mode)
      store();
  });

  const stopWatching = watchAppState({
    onLeave() {
      leftAt = Date.now();
      // With nothing new, only a changed recipe needs the time of leaving.
      if (pause.cancel() || useCalculator.getState().changed.length > 0) store();
    },
    onReturn() {
      const isChanged = useCalculator.getState().changed.length > 0;
      if (isChanged && isLongAway(leftAt, Date.now())) update({ wasAway: true });
    },
  });

  return () => {
    pause.cancel();
    stopFollowing();
    stopWatching();
  };
}
