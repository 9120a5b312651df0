import { localInstant, MINUTE_MS, type Instant } from '@driver-health/core/time/instants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { noticeZone } from '@/services/zone';

export function thisMinute(): Instant {
  noticeZone();
  return localInstant(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

/** The present minute. It moves on while the app is open, and catches up when the app returns. */
export function useNow(): Instant {
  const [now, setNow] = useState(thisMinute);
  useEffect(() => {
    const catchUp = (): void => setNow(thisMinute());
    const ticker = setInterval(catchUp, 5000);
    const returns = AppState.addEventListener('change', catchUp);
    return () => {
      clearInterval(ticker);
      returns.remove();
    };
  }, []);
  return now;
}
