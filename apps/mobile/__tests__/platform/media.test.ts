import { keepLocalCopy, pick } from "@react-native-documents/picker";
import ReactNativeBlobUtil from "react-native-blob-util";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { VisionCamera } from "react-native-vision-camera";
import Share from "react-native-share";
import { nativeMediaServices as media } from "../../src/platform/native/media";

jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn()
}));
jest.mock("react-native-vision-camera", () => ({
  VisionCamera: { requestCameraPermission: jest.fn(async () => true) }
}));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("react-native-compressor", () => ({
  Image: { compress: async () => "file:///cache/small.jpg" },
  getFileSize: async () => "2048"
}));
jest.mock("@react-native-documents/picker", () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => "code" in error,
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" }
}));
jest.mock("react-native-blob-util", () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: "/cache" }, stat: async () => ({ size: 10 }) },
  ios: { openDocument: jest.fn() }
}));

const DOWNLOAD = {
  url: "https://api.example.test/files/1",
  accessToken: "token",
  fileName: "../Menú 1.pdf",
  mimeType: "application/pdf"
};
const PDF_FILE = {
  uri: "file:///cache/menu.pdf",
  name: "menu.pdf",
  type: "application/pdf",
  sizeBytes: 10
};

function respondToDownload(status, body?) {
  ReactNativeBlobUtil.config.mockReturnValue({
    fetch: async () => ({ info: () => ({ status }), json: async () => body })
  });
}

describe("pickFiles", () => {
  it.each([
    [{ didCancel: true }, "cancelled"],
    [{ errorCode: "permission" }, "denied"],
    [{ errorCode: "camera_unavailable" }, "unavailable"]
  ])("maps the camera response %j to %s", async (response, status) => {
    launchCamera.mockResolvedValue(response);
    expect(await media.pickFiles({ source: "camera" })).toEqual({ status });
  });

  it("reports a denied camera permission", async () => {
    VisionCamera.requestCameraPermission.mockResolvedValueOnce(false);
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await media.pickFiles({ source: "camera" })).toEqual({ status: "denied" });
  });

  it("maps a library asset to a file", async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: "file:///a.heic", fileName: "a.heic", type: "image/heic", fileSize: 9 }]
    });
    expect((await media.pickFiles({ source: "library" })).files).toEqual([
      { uri: "file:///a.heic", name: "a.heic", type: "image/heic", sizeBytes: 9 }
    ]);
  });

  it("returns a local copy of a document whose name, type and size are null", async () => {
    pick.mockResolvedValue([{ uri: "content://1", name: null, type: null, size: null }]);
    keepLocalCopy.mockResolvedValue([{ status: "success", localUri: "file:///cache/document" }]);
    expect((await media.pickFiles({ source: "documents" })).files).toEqual([
      {
        uri: "file:///cache/document",
        name: "document",
        type: "application/octet-stream",
        sizeBytes: 0
      }
    ]);
  });

  it("maps the document picker's cancellation error to cancelled", async () => {
    pick.mockRejectedValue({ code: "OPERATION_CANCELED" });
    expect(await media.pickFiles({ source: "documents" })).toEqual({ status: "cancelled" });
  });
});

describe("compressFile", () => {
  it("returns the compressed photo's own type and size", async () => {
    const photo = {
      uri: "file:///a.heic",
      name: "a.heic",
      type: "image/heic",
      sizeBytes: 9_000_000
    };
    expect(await media.compressFile(photo)).toMatchObject({
      uri: "file:///cache/small.jpg",
      type: "image/jpeg",
      sizeBytes: 2048
    });
  });
});

describe("downloadFile", () => {
  it("keeps a name with path separators inside the cache directory", async () => {
    respondToDownload(200);
    expect((await media.downloadFile(DOWNLOAD)).file.uri).toBe("file:///cache/.._Menú_1.pdf");
  });

  it("returns the problem of an error response", async () => {
    respondToDownload(404, { code: "NOT_FOUND" });
    expect(await media.downloadFile(DOWNLOAD)).toEqual({ problem: { code: "NOT_FOUND" } });
  });
});

describe("openFile", () => {
  it("offers to share a file that has no viewer", async () => {
    ReactNativeBlobUtil.ios.openDocument.mockRejectedValue(new Error("document is not supported"));
    await media.openFile(PDF_FILE);
    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ url: PDF_FILE.uri }));
  });
});
