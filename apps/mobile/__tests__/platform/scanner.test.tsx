import { act, render, renderHook } from "@testing-library/react-native";
import {
  Camera,
  getAllCameraDevices,
  useCameraDevice,
  useCameraPermission
} from "react-native-vision-camera";
import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";
import { nativeScanner } from "../../src/platform/native/scanner";

jest.mock("react-native-vision-camera", () => ({
  Camera: jest.fn(() => null),
  getAllCameraDevices: jest.fn(),
  useCameraDevice: jest.fn(),
  useCameraPermission: jest.fn()
}));
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  useBarcodeScannerOutput: jest.fn(() => "output")
}));

const BACK_CAMERA = { id: "0", position: "back" };

function arrangeCamera(status, { devices = [BACK_CAMERA], requestPermission = jest.fn() } = {}) {
  jest.clearAllMocks();
  getAllCameraDevices.mockReturnValue(devices);
  useCameraDevice.mockReturnValue(devices.find(device => device.position === "back"));
  useCameraPermission.mockReturnValue({
    status,
    requestPermission,
    hasPermission: status === "authorized",
    canRequestPermission: status === "not-determined"
  });
}

function renderStatus() {
  return renderHook(() => nativeScanner.useCameraStatus()).result;
}

describe("the camera status", () => {
  it.each([
    ["authorized", "ready"],
    ["denied", "denied"],
    ["restricted", "denied"]
  ])("maps the permission %s to %s", (permission, expectedStatus) => {
    arrangeCamera(permission);
    expect(renderStatus().current).toBe(expectedStatus);
  });

  it("is unavailable without a back camera", () => {
    arrangeCamera("authorized", { devices: [{ id: "1", position: "front" }] });
    expect(renderStatus().current).toBe("unavailable");
  });

  it("is ready while the device hook is still loading", () => {
    arrangeCamera("authorized");
    useCameraDevice.mockReturnValue(undefined);
    expect(renderStatus().current).toBe("ready");
  });

  it("is pending during the one permission request, and denied after a refusal", async () => {
    const requestPermission = jest.fn(async () => false);
    arrangeCamera("not-determined", { requestPermission });
    const status = renderStatus();
    expect(status.current).toBe("pending");
    await act(async () => undefined);
    expect([status.current, requestPermission.mock.calls.length]).toEqual(["denied", 1]);
  });
});

describe("the camera", () => {
  it("reports each frame's readable codes", () => {
    arrangeCamera("authorized");
    const onFrame = jest.fn();
    render(<nativeScanner.Camera isActive onFrame={onFrame} onError={jest.fn()} />);
    const { onBarcodeScanned } = useBarcodeScannerOutput.mock.lastCall[0];
    onBarcodeScanned([{ rawValue: "036000291452" }, { rawValue: undefined }]);
    onBarcodeScanned([]);
    expect(onFrame.mock.calls).toEqual([[["036000291452"]], [[]]]);
  });

  it("connects the back camera to the scanner output", () => {
    arrangeCamera("authorized");
    const onError = jest.fn();
    render(<nativeScanner.Camera isActive={false} onFrame={jest.fn()} onError={onError} />);
    expect(Camera.mock.lastCall[0]).toMatchObject({
      device: BACK_CAMERA,
      outputs: ["output"],
      isActive: false,
      onError
    });
  });
});
