import { MAX_MISSED_FRAME_COUNT } from "../../src/features/scanner/repeatFilter";

/** Pass it as the `scanner` service. `passCode` moves a barcode into the view and out again. */
export function createFakeScanner(status = "ready") {
  let cameraProps;
  return {
    useCameraStatus: () => status,
    Camera(props) {
      cameraProps = props;
      return null;
    },
    passCode(code) {
      cameraProps.onFrame([code]);
      for (let index = 0; index < MAX_MISSED_FRAME_COUNT; index++) cameraProps.onFrame([]);
    }
  };
}
