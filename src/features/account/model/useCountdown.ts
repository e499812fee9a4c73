import {useEffect, useState} from 'react';

/** Returns the seconds left of `durationS`, counted from the component's mount. */
export function useCountdown(durationS: number): number {
  const [remainingS, setRemainingS] = useState(durationS);
  useEffect(() => {
    if (remainingS === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setRemainingS(remainingS - 1), 1_000);
    return () => clearTimeout(timer);
  }, [remainingS]);
  return remainingS;
}
