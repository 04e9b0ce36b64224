import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restart: (seconds: number) => void;
}

/** Counts down by the wall clock, so time spent in another app counts too. */
export function useCountdown(initialSeconds: number): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const interval = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((deadlineMs - Date.now()) / 1000)));
    }, 1000);
    return () => clearInterval(interval);
  }, [deadlineMs]);

  return {
    remainingSeconds,
    restart(seconds) {
      setDeadlineMs(Date.now() + seconds * 1000);
      setRemainingSeconds(seconds);
    },
  };
}
