import { watchAppState } from '../api/appState';
import { decimalMark } from '../api/locale';
import { storage } from '../api/storage';
import { afterLongAway } from '../utils/calculator/calculation';
import { fromSettings, isLongAway, toSettings } from '../utils/calculator/remembered';
import { afterPause } from '../utils/work/afterPause';
import { followMaterial, update, useCalculator } from './calculator';
import { useMaterials } from './materials';
import { attempt } from './toasts';

// Keeps the calculation in the settings, so that it outlives the app.

const PAUSE_MS = 500;

/** When the stored calculation was last this app's own. Another browser tab may replace it. */
let storedAt = null;

/** Returns to the stored calculation, unless the user has already begun another. */
export function resume(settings) {
  if (useCalculator.getState() !== useCalculator.getInitialState()) return;
  storedAt = settings.calculation?.leftAt ?? null;
  update(fromSettings(settings, useMaterials.getState().byId, decimalMark, Date.now()));
  followMaterial();
}

/** Unless it `isNew`, this only notes the time, and so leaves another tab's calculation alone. */
function store(isNew) {
  const now = Date.now();
  const remembered = toSettings(useCalculator.getState(), decimalMark, now);
  attempt('remember', () =>
    storage.transaction(async ({ settings, putSettings }) => {
      if (!isNew && settings.calculation?.leftAt !== storedAt) return;
      await putSettings(remembered);
      storedAt = now;
    }),
  );
}

/** Stores the calculation after each pause and on leaving, until the returned function is called. */
export function keepRemembering() {
  const pause = afterPause(PAUSE_MS, () => store(true));
  let leftAt;

  const stopFollowing = useCalculator.subscribe((state, previous) => {
    pause.touch();
    if (state.material.id === previous.material.id && state.form.mode === previous.form.mode)
      return;
    pause.cancel();
    store(true);
  });

  const stopWatching = watchAppState({
    onLeave() {
      leftAt = Date.now();
      store(pause.cancel());
    },
    onReturn() {
      if (!isLongAway(leftAt, Date.now())) return;
      update(afterLongAway(useCalculator.getState(), decimalMark));
      // The user changed nothing, and the stored time of leaving leads to the same.
      pause.cancel();
    },
  });

  return () => {
    pause.cancel();
    stopFollowing();
    stopWatching();
  };
}
