import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { SECOND_MS } from '../config/constants';
import { selectIsForeground } from '../store/deviceSlice';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

/** The time in milliseconds. It advances while the app is in the foreground, and on its return. */
export function useNow() {
  const isForeground = useSelector(selectIsForeground);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const updateNow = () => setNow(Date.now());
    updateNow();
    const intervalId = setInterval(updateNow, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isForeground]);
  return now;
}
