import CommunityGeolocation from "@react-native-community/geolocation";
import { render, renderHook } from "@testing-library/react-native";
import { requestRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";
import { createVideoThumbnail } from "react-native-compressor";
import Video from "react-native-video";
import { nativeGeolocation } from "../../src/platform/native/geolocation";
import { nativeMediaServices } from "../../src/platform/native/media";
import { nativeMicrophone } from "../../src/platform/native/microphone";
import { nativePlayer } from "../../src/platform/native/player";

jest.mock("@react-native-community/geolocation", () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn()
}));
jest.mock("expo-audio", () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: () => ({ uri: "file:///cache/recording.m4a", stop: jest.fn() })
}));
jest.mock("react-native-compressor", () => ({
  createVideoThumbnail: jest.fn(),
  getFileSize: async () => "2048"
}));
jest.mock("react-native-video", () => jest.fn(() => null));
jest.mock("react-native-blob-util", () => ({}));
jest.mock("react-native-share", () => ({}));
jest.mock("../../src/platform/native/filePickers", () => ({}));

const VIDEO_FILE = {
  uri: "file:///cache/clip.mp4",
  name: "clip.mp4",
  type: "video/mp4",
  sizeBytes: 10
};

describe("the microphone", () => {
  it("resolves with false when the permission is denied", async () => {
    requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await renderHook(nativeMicrophone.useRecorder).result.current.startRecording()).toBe(
      false
    );
  });

  it("leaves recording mode, and returns the file with its size", async () => {
    const file = await renderHook(nativeMicrophone.useRecorder).result.current.stopRecording();
    expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
    expect(file).toMatchObject({ type: "audio/mp4", sizeBytes: 2048 });
  });
});

describe("a video's poster", () => {
  it.each(["/cache/poster.jpg", "file:///cache/poster.jpg"])(
    "has a file URI for the path %s",
    async path => {
      createVideoThumbnail.mockResolvedValue({ path });
      expect((await nativeMediaServices.extractPoster(VIDEO_FILE)).uri).toBe(
        "file:///cache/poster.jpg"
      );
    }
  );

  it("is null when the frame cannot be decoded", async () => {
    createVideoThumbnail.mockRejectedValue(new Error("unsupported codec"));
    expect(await nativeMediaServices.extractPoster(VIDEO_FILE)).toBeNull();
  });
});

it("reports the player's position in milliseconds", () => {
  const onProgress = jest.fn();
  render(
    <nativePlayer.PlayerView
      url="https://api.example.test/clip"
      isPaused={false}
      onProgress={onProgress}
    />
  );
  Video.mock.lastCall[0].onProgress({ currentTime: 1.5 });
  expect(onProgress).toHaveBeenCalledWith(1500);
});

it("resolves the position with null when location access is denied", async () => {
  CommunityGeolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: 1 })
  );
  expect(await nativeGeolocation.getPosition()).toBeNull();
});
