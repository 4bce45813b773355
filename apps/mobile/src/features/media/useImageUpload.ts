import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { LocalFile } from "../../platform/media";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useServices } from "../../services/appRuntime";

const UPLOAD_TIMEOUT_MS = 120_000;

export function useImageUpload(): UseMutationResult<Schemas["Media"], Error, LocalFile> {
  const api = useApi();
  const { media } = useServices();
  return useMutation({
    async mutationFn(file) {
      const body = await media.createUploadBody(await media.compressImage(file));
      return api.post("/media", { body, timeoutMs: UPLOAD_TIMEOUT_MS });
    }
  });
}
