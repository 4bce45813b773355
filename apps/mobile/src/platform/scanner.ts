import type { ComponentType } from "react";

export type CameraStatus = "pending" | "ready" | "denied" | "unavailable";

export interface ScannerCameraProps {
  isActive: boolean;
  /** Called for every analysed frame with the codes in it, which may be none. */
  onFrame(codes: string[]): void;
  onError(error: Error): void;
}

export interface Scanner {
  /** Asks for the camera permission if the user has not answered, and follows later changes. */
  useCameraStatus(): CameraStatus;
  /** Fills its parent with the back camera's preview. Render it only while the status is "ready". */
  Camera: ComponentType<ScannerCameraProps>;
}
