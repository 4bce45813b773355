import { Platform } from "react-native";
import ReactNativeBlobUtil from "react-native-blob-util";
import { createVideoThumbnail, getFileSize, Image, Video } from "react-native-compressor";
import Share from "react-native-share";
import type { LocalFile, MediaServices } from "../media";
import { pickFiles } from "./filePickers";

const IMAGE_OPTIONS = {
  compressionMethod: "manual",
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  output: "jpg"
} as const;
const DOWNLOAD_TIMEOUT_MS = 120_000;

export async function describeLocalFile(
  uri: string,
  name: string,
  type: string
): Promise<LocalFile> {
  return { uri, name, type, sizeBytes: Number(await getFileSize(uri)) };
}

export const nativeMediaServices: MediaServices = {
  pickFiles,

  async compressFile(file) {
    if (file.type.startsWith("image/"))
      return describeLocalFile(
        await Image.compress(file.uri, IMAGE_OPTIONS),
        "photo.jpg",
        "image/jpeg"
      );
    if (file.type.startsWith("video/"))
      return describeLocalFile(await Video.compress(file.uri), "video.mp4", "video/mp4");
    return file;
  },

  async extractPoster(video) {
    const thumbnail = await createVideoThumbnail(video.uri).catch(() => null);
    if (!thumbnail) return null;
    // The path has the scheme on Android and lacks it on iOS.
    const uri = `file://${thumbnail.path.replace("file://", "")}`;
    return describeLocalFile(uri, "poster.jpg", "image/jpeg");
  },

  async createUploadBody({ uri, name, type }) {
    const body = new FormData();
    body.append("file", { uri, name, type });
    return body;
  },

  async downloadFile({ url, accessToken, fileName, mimeType }) {
    const path = `${ReactNativeBlobUtil.fs.dirs.CacheDir}/${fileName.replace(/[^\p{L}\p{N}.-]+/gu, "_")}`;
    const response = await ReactNativeBlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS }).fetch(
      "GET",
      url,
      { Authorization: `Bearer ${accessToken}` }
    );
    if (response.info().status !== 200) return { problem: await response.json() };
    const { size } = await ReactNativeBlobUtil.fs.stat(path);
    return {
      file: { uri: `file://${path}`, name: fileName, type: mimeType, sizeBytes: Number(size) }
    };
  },

  async openFile({ uri, type }) {
    // This library takes paths without the scheme.
    const path = uri.replace("file://", "");
    const viewing =
      Platform.OS === "ios"
        ? ReactNativeBlobUtil.ios.openDocument(path)
        : ReactNativeBlobUtil.android.actionViewIntent(path, type);
    await viewing.catch(() => Share.open({ url: uri, type, failOnCancel: false }));
  }
};
