import type { LocalFile, MediaServices } from "../../src/platform/media";

const ACCEPTED_TYPES = { photo: "image/*", video: "video/*", mixed: "image/*,video/*" };

export function toLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, type: blob.type, sizeBytes: blob.size };
}

export const browserMediaServices: MediaServices = {
  pickFiles({ source, mediaType = "photo", maxCount = 1 }) {
    const accept = source === "documents" ? "" : ACCEPTED_TYPES[mediaType];
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept,
      multiple: maxCount > 1
    });
    return new Promise(resolve => {
      input.oncancel = () => resolve({ status: "cancelled" });
      input.onchange = () =>
        resolve({
          status: "picked",
          files: [...(input.files ?? [])].map(file => toLocalFile(file, file.name))
        });
      input.click();
    });
  },
  compressFile: async file => file,
  extractPoster: ({ uri }) =>
    new Promise(resolve => {
      const video = Object.assign(document.createElement("video"), { src: uri, currentTime: 0.01 });
      video.onerror = () => resolve(null);
      video.onseeked = () => {
        const size = { width: video.videoWidth, height: video.videoHeight };
        const canvas = Object.assign(document.createElement("canvas"), size);
        canvas.getContext("2d")?.drawImage(video, 0, 0);
        canvas.toBlob(blob => resolve(blob && toLocalFile(blob, "poster.jpg")), "image/jpeg");
      };
    }),
  async createUploadBody({ uri, name }) {
    const body = new FormData();
    body.append("file", await (await fetch(uri)).blob(), name);
    return body;
  },
  async downloadFile({ url, accessToken, fileName }) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } });
    return response.ok
      ? { file: toLocalFile(await response.blob(), fileName) }
      : { problem: await response.json() };
  },
  async openFile({ uri, name }) {
    Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  }
};
