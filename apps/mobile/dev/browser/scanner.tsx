import { useEffect } from "react";
import type { CameraStatus, Scanner, ScannerCameraProps } from "../../src/platform/scanner";

// The preview has no camera. In the console or a test:
//   dispatchEvent(new CustomEvent("barcode", { detail: "036000291452" }))  passes a code by it
//   localStorage.setItem("cameraStatus", "denied")                         refuses the permission
const BARCODE_EVENT = "barcode";
const STATUS_KEY = "cameraStatus";
const EMPTY_FRAME_COUNT = 30;

function useCameraStatus(): CameraStatus {
  return (localStorage.getItem(STATUS_KEY) as CameraStatus | null) ?? "ready";
}

function ScannerCamera({ isActive, onFrame }: ScannerCameraProps): null {
  useEffect(() => {
    if (!isActive) return;
    function emitFrames(event: Event): void {
      onFrame([(event as CustomEvent<string>).detail]);
      for (let index = 0; index < EMPTY_FRAME_COUNT; index++) onFrame([]);
    }
    window.addEventListener(BARCODE_EVENT, emitFrames);
    return () => window.removeEventListener(BARCODE_EVENT, emitFrames);
  }, [isActive, onFrame]);
  return null;
}

export const browserScanner: Scanner = { useCameraStatus, Camera: ScannerCamera };
