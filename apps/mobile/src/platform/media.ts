export interface LocalFile {
  uri: string;
  name: string;
  /** A full MIME type. */
  type: string;
  sizeBytes: number;
}

export type PickSource = "library" | "camera";

export type PickResult =
  { status: "picked"; file: LocalFile } | { status: "cancelled" | "denied" | "unavailable" };

export interface MediaServices {
  pickImage(source: PickSource): Promise<PickResult>;
  /** Returns a JPEG, whatever the type of `file`. */
  compressImage(file: LocalFile): Promise<LocalFile>;
  /** Returns a multipart body whose `file` part is `file`. */
  createUploadBody(file: LocalFile): Promise<FormData>;
}
