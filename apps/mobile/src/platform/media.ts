export interface LocalFile {
  uri: string;
  name: string;
  /** A full MIME type. */
  type: string;
  sizeBytes: number;
}

export interface PickRequest {
  source: "library" | "camera" | "documents";
  /** Applies to the library and the camera. */
  mediaType?: "photo" | "video" | "mixed";
  maxCount?: number;
}

export type PickResult =
  { status: "picked"; files: LocalFile[] } | { status: "cancelled" | "denied" | "unavailable" };

export interface DownloadRequest {
  url: string;
  accessToken: string;
  fileName: string;
  mimeType: string;
}

/** A download resolves on any HTTP status. `problem` is the JSON body of an error response. */
export type DownloadResult = { file: LocalFile } | { problem: unknown };

export interface MediaServices {
  pickFiles(request: PickRequest): Promise<PickResult>;
  /** Returns a photo as JPEG, a video as MP4, and any other file unchanged. */
  compressFile(file: LocalFile): Promise<LocalFile>;
  /** Returns a video's first frame as JPEG, or null if the device cannot decode it. */
  extractPoster(video: LocalFile): Promise<LocalFile | null>;
  /** Returns a multipart body whose `file` part is `file`. */
  createUploadBody(file: LocalFile): Promise<FormData>;
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Shows the file in the system's viewer, or offers to share it if there is none. */
  openFile(file: LocalFile): Promise<void>;
}
