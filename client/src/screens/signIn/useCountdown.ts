import { useEffect, useState } from "react";

/** Follows the clock, because timers pause while the user is in their mail app. */
export function useCountdown(totalSeconds: number): { seconds: number; restart: () => void } {
  const [startTime, setStartTime] = useState(Date.now);
  const [seconds, setSeconds] = useState(totalSeconds);

  useEffect(() => {
    const interval = setInterval(() => {
      const remainingSeconds = totalSeconds - Math.floor((Date.now() - startTime) / 1000);
      setSeconds(Math.max(0, remainingSeconds));
      if (remainingSeconds <= 0) clearInterval(interval);
    }, 1000);
    return () => clearInterval(interval);
  }, [startTime, totalSeconds]);

  function restartCountdown(): void {
    setStartTime(Date.now());
    setSeconds(totalSeconds);
  }

  return { seconds, restart: restartCountdown };
}
