import { useEffect, useEffectEvent, useState } from "react";
import type { LocalFile } from "../../platform/media";
import { useAccount } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { uploadFile } from "./uploadFile";

/** An upload that is in progress or has failed. */
export interface Upload {
  file: LocalFile;
  fraction: number;
  error: unknown;
}

export interface Uploads {
  uploads: Upload[];
  /** Also retries a failed upload of the same file. */
  startUploads(files: LocalFile[]): void;
  cancelUpload(file: LocalFile): void;
}

interface UploadCallbacks {
  onUploaded(media: Schemas["Media"]): void;
  /** True while any upload is unfinished or failed, so that a form is not saved without it. */
  onUploadingChange(isUploading: boolean): void;
}

/** Compresses and uploads files one at a time, so that they finish in the order they were chosen. */
export function useUploads(callbacks: UploadCallbacks): Uploads {
  const account = useAccount();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const activeFile = uploads.find(upload => !upload.error)?.file;
  const isUploading = uploads.length > 0;
  const onUploaded = useEffectEvent(callbacks.onUploaded);
  const onUploadingChange = useEffectEvent(callbacks.onUploadingChange);

  function removeUpload(file: LocalFile): void {
    setUploads(current => current.filter(upload => upload.file !== file));
  }

  useEffect(() => onUploadingChange(isUploading), [isUploading]);

  useEffect(() => {
    if (!activeFile) return;
    const controller = new AbortController();
    const { signal } = controller;

    function updateUpload(changes: Partial<Upload>): void {
      setUploads(current =>
        current.map(upload => (upload.file === activeFile ? { ...upload, ...changes } : upload))
      );
    }

    async function sendFile(file: LocalFile): Promise<void> {
      const uploadedMedia = await uploadFile(account, file, {
        signal,
        onUploadProgress: fraction => updateUpload({ fraction })
      });
      removeUpload(file);
      onUploaded(uploadedMedia);
    }

    sendFile(activeFile).catch(error => signal.aborted || updateUpload({ error }));
    return () => controller.abort();
  }, [activeFile, account]);

  return {
    uploads,
    cancelUpload: removeUpload,
    startUploads: files =>
      setUploads(current => [
        ...current.filter(upload => !files.includes(upload.file)),
        ...files.map(file => ({ file, fraction: 0, error: null }))
      ])
  };
}
