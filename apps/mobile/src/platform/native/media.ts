import { getFileSize, Image } from "react-native-compressor";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import type { MediaServices } from "../media";

const MAX_IMAGE_EDGE_PIXELS = 2048;

export const nativeMediaServices: MediaServices = {
  async pickImage(source) {
    const launchPicker = source === "camera" ? launchCamera : launchImageLibrary;
    const response = await launchPicker({ mediaType: "photo" });
    if (response.didCancel) return { status: "cancelled" };
    if (response.errorCode === "permission") return { status: "denied" };
    const asset = response.assets?.[0];
    if (!asset?.uri) return { status: "unavailable" };
    const { uri, fileName = "photo.jpg", type = "image/jpeg", fileSize = 0 } = asset;
    return { status: "picked", file: { uri, name: fileName, type, sizeBytes: fileSize } };
  },

  async compressImage(file) {
    const uri = await Image.compress(file.uri, {
      compressionMethod: "manual",
      maxWidth: MAX_IMAGE_EDGE_PIXELS,
      maxHeight: MAX_IMAGE_EDGE_PIXELS,
      quality: 0.8,
      output: "jpg"
    });
    return {
      uri,
      name: "photo.jpg",
      type: "image/jpeg",
      sizeBytes: Number(await getFileSize(uri))
    };
  },

  async createUploadBody({ uri, name, type }) {
    const body = new FormData();
    body.append("file", { uri, name, type });
    return body;
  }
};
