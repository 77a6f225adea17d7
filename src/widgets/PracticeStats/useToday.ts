import isEqual from 'lodash/isEqual';
import {useCallback, useState} from 'react';
import {getLocalDay, type LocalDay} from '../../domain/progress/calendar';
import {useFocusInterval} from '../../hooks/useFocusInterval';

const POLL_INTERVAL_MS = 10_000;

/** Follows midnight, and changes of the device's clock or time zone. */
export function useToday(): LocalDay {
  const [today, setToday] = useState(() => getLocalDay(Date.now()));
  const updateToday = useCallback(() => {
    const currentDay = getLocalDay(Date.now());
    setToday(day => (isEqual(day, currentDay) ? day : currentDay));
  }, []);
  useFocusInterval(updateToday, POLL_INTERVAL_MS);
  return today;
}
