import type { MediaServices, PickResult } from "../../src/platform/media";

function pickFile(accept: string): Promise<PickResult> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept });
  return new Promise(resolve => {
    input.oncancel = () => resolve({ status: "cancelled" });
    input.onchange = () => {
      const file = input.files?.[0];
      if (!file) return resolve({ status: "cancelled" });
      resolve({
        status: "picked",
        file: {
          uri: URL.createObjectURL(file),
          name: file.name,
          type: file.type,
          sizeBytes: file.size
        }
      });
    };
    input.click();
  });
}

export const browserMediaServices: MediaServices = {
  pickImage: () => pickFile("image/*"),
  compressImage: async file => file,
  async createUploadBody({ uri, name }) {
    const body = new FormData();
    body.append("file", await (await fetch(uri)).blob(), name);
    return body;
  }
};
