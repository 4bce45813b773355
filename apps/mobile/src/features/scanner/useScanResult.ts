import { useState } from "react";
import { useServices } from "../../services/appRuntime";

export interface ScanResult {
  isAccepted: boolean;
  message: string;
}

/** Keeps the outcome of the latest scan, and plays its haptic feedback. */
export function useScanResult(): {
  lastResult: ScanResult | null;
  reportResult(isAccepted: boolean, message: string): void;
} {
  const { haptics } = useServices();
  const [lastResult, setLastResult] = useState<ScanResult | null>(null);
  return {
    lastResult,
    reportResult(isAccepted, message) {
      haptics.playFeedback(isAccepted ? "success" : "error");
      setLastResult({ isAccepted, message });
    }
  };
}
