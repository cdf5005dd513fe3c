import { useEffect, useState } from 'react';
import { toLocalDate } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { useServices } from '../../services/ServicesContext';
import { useOnAppStateChange } from './useOnAppStateChange';

/** Polling follows midnight and also a corrected clock, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 10_000;

export function useToday(): LocalDate {
  const services = useServices();
  const [today, setToday] = useState(() => toLocalDate(services.getCurrentTime()));
  useOnAppStateChange(() => setToday(toLocalDate(services.getCurrentTime())));
  useEffect(() => {
    const timer = setInterval(
      () => setToday(toLocalDate(services.getCurrentTime())),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [services]);
  return today;
}
