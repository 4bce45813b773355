import { useEffect, useState } from "react";
import { useAppRuntime } from "./appRuntime";

/** Returns the server's time, and renders again every `intervalMs`. */
export function useNow(intervalMs: number): Date {
  const { clock } = useAppRuntime();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const interval = setInterval(() => setNow(clock.getNow()), intervalMs);
    return () => clearInterval(interval);
  }, [clock, intervalMs]);
  return now;
}
