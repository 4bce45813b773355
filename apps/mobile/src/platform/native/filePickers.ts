import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse
} from "@react-native-documents/picker";
import { launchCamera, launchImageLibrary, type Asset } from "react-native-image-picker";
import { VisionCamera } from "react-native-vision-camera";
import type { LocalFile, PickRequest, PickResult } from "../media";

const UNKNOWN_MIME_TYPE = "application/octet-stream";

function toLocalFiles({
  uri,
  fileName = "file",
  type = UNKNOWN_MIME_TYPE,
  fileSize = 0
}: Asset): LocalFile[] {
  return uri ? [{ uri, name: fileName, type, sizeBytes: fileSize }] : [];
}

async function pickMedia({
  source,
  mediaType = "photo",
  maxCount = 1
}: PickRequest): Promise<PickResult> {
  // The picker asks for no permission. Without it, Android fails and iOS shows a black viewfinder.
  if (source === "camera" && !(await VisionCamera.requestCameraPermission()))
    return { status: "denied" };
  const response = await (source === "camera"
    ? launchCamera({ mediaType })
    : launchImageLibrary({ mediaType, selectionLimit: maxCount }));
  if (response.didCancel) return { status: "cancelled" };
  if (response.errorCode === "permission") return { status: "denied" };
  const files = response.assets?.flatMap(toLocalFiles) ?? [];
  return files.length > 0 ? { status: "picked", files } : { status: "unavailable" };
}

/** A picked document can be a content:// address that is readable only for a moment. */
async function copyDocument({ uri, name, type, size }: DocumentPickerResponse): Promise<LocalFile> {
  const fileName = name ?? "document";
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: "cachesDirectory"
  });
  if (copy.status !== "success")
    throw new Error(`keepLocalCopy failed for ${fileName}: ${copy.copyError}`);
  return {
    uri: copy.localUri,
    name: fileName,
    type: type ?? UNKNOWN_MIME_TYPE,
    sizeBytes: size ?? 0
  };
}

async function pickDocuments({ maxCount = 1 }: PickRequest): Promise<PickResult> {
  try {
    const documents = await pick({ allowMultiSelection: maxCount > 1 });
    return { status: "picked", files: await Promise.all(documents.map(copyDocument)) };
  } catch (error) {
    const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return { status: isCancelled ? "cancelled" : "unavailable" };
  }
}

export function pickFiles(request: PickRequest): Promise<PickResult> {
  return request.source === "documents" ? pickDocuments(request) : pickMedia(request);
}
