import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services';

/** The current time, refreshed every `intervalMs`. */
export function useNow(intervalMs: number = 60_000): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}
