import dayjs from 'dayjs';
import { useEffect } from 'react';
import { watchAppState } from '../../api/appState';

const MINUTE = 60000;

/**
 * Calls `onNewDay` when the date changes. It looks each minute and on returning to the app, as one
 * timer set for midnight would miss sleep or a change of clock. A phone's engine keeps the time
 * zone that it started in, so a journey is followed only after a restart.
 */
export function useNewDay(onNewDay) {
  useEffect(() => {
    const dayStart = () => +dayjs().startOf('day');
    let day = dayStart();
    let timer;
    function checkDate() {
      clearTimeout(timer);
      timer = setTimeout(checkDate, MINUTE - (Date.now() % MINUTE));
      if (day === dayStart()) return;
      day = dayStart();
      onNewDay();
    }
    checkDate();
    const stopWatching = watchAppState({ onReturn: checkDate });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [onNewDay]);
}
