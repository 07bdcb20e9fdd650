import { useEffect, useState } from 'react';

const TICK_MS = 250;

/** Counts down from mounting. It follows the clock, because timers pause in the background. */
export default function useCountdown(durationSeconds) {
  const getEndTime = () => Date.now() + 1000 * durationSeconds;
  const [endTime, setEndTime] = useState(getEndTime);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const seconds = Math.max(0, Math.ceil((endTime - Date.now()) / 1000));
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(timer);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [endTime]);

  function restartCountdown() {
    setEndTime(getEndTime());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
