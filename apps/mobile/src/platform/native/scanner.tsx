import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import {
  Camera,
  getAllCameraDevices,
  useCameraDevice,
  useCameraPermission
} from "react-native-vision-camera";
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat
} from "react-native-vision-camera-barcode-scanner";
import type { CameraStatus, Scanner, ScannerCameraProps } from "../scanner";

// A constant, because a new array makes the library rebuild its output. QR codes are left out:
// packaging often has a marketing QR code beside the barcode.
const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  "ean-13",
  "ean-8",
  "upc-a",
  "upc-e",
  "code-128",
  "code-39",
  "code-93",
  "itf"
];

function useCameraStatus(): CameraStatus {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice("back");
  // Android still reports "not-determined" after a first refusal.
  const [isAnswered, setIsAnswered] = useState(false);

  useEffect(() => {
    const markAnswered = (): void => setIsAnswered(true);
    if (canRequestPermission) requestPermission().then(markAnswered, markAnswered);
  }, [canRequestPermission, requestPermission]);

  if (hasPermission) {
    // The hook returns no device on its first render, while the list is loaded at import.
    const hasBackCamera =
      device || getAllCameraDevices().some(({ position }) => position === "back");
    return hasBackCamera ? "ready" : "unavailable";
  }
  return canRequestPermission && !isAnswered ? "pending" : "denied";
}

function ScannerCamera({ isActive, onFrame, onError }: ScannerCameraProps): ReactElement | null {
  const device = useCameraDevice("back");
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onFrame(barcodes.flatMap(barcode => barcode.rawValue ?? [])),
    onError
  });
  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[output]}
      onError={onError}
    />
  );
}

export const nativeScanner: Scanner = { useCameraStatus, Camera: ScannerCamera };
