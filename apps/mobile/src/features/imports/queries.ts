import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult
} from "@tanstack/react-query";
import type { ImportKind } from "@tradehall/shared";
import type { LocalFile } from "../../platform/media";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { useServices } from "../../services/appRuntime";
import { useWorkspace } from "../business/workspace";
import { createUploadRequest } from "../media/uploadRequest";

export type UploadedImport = Schemas["UploadedImport"] & { fileName: string };
export type ImportSettings = Schemas["ImportSettings"];

const PREVIEW_TIMEOUT_MS = 60_000;
const STATUS_POLL_INTERVAL_MS = 500;

export function useUploadImport(
  kind: ImportKind,
  onUploadProgress: (fraction: number) => void
): UseMutationResult<UploadedImport, Error, LocalFile> {
  const api = useApi();
  const { media } = useServices();
  const { businessId } = useWorkspace();
  return useMutation({
    async mutationFn(file) {
      const request = await createUploadRequest(media, file);
      const upload = await api.post("/businesses/{businessId}/imports", {
        ...request,
        path: { businessId },
        query: { kind },
        onUploadProgress
      });
      return { ...upload, fileName: file.name };
    }
  });
}

export function usePreviewImport(
  importId: string
): UseMutationResult<Schemas["ImportPreview"], Error, ImportSettings> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useMutation({
    mutationFn: body =>
      api.post("/businesses/{businessId}/imports/{importId}/preview", {
        path: { businessId, importId },
        body,
        timeoutMs: PREVIEW_TIMEOUT_MS
      })
  });
}

export function useStartImport(
  importId: string
): UseMutationResult<Schemas["ImportStatus"], Error, ImportSettings> {
  const { api, queryClient } = useAccount();
  const { businessId } = useWorkspace();
  return useMutation({
    mutationFn: body =>
      api.post("/businesses/{businessId}/imports/{importId}/start", {
        path: { businessId, importId },
        body
      }),
    onSuccess: status => queryClient.setQueryData(["import", importId], status)
  });
}

/** Polls while the import runs, then refetches the business's data. Its key is outside that data. */
export function useImportStatusQuery(importId: string): UseQueryResult<Schemas["ImportStatus"]> {
  const { api, queryClient } = useAccount();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: ["import", importId],
    async queryFn({ signal }) {
      const status = await api.get("/businesses/{businessId}/imports/{importId}", {
        path: { businessId, importId },
        signal
      });
      if (status.status === "done") void queryClient.invalidateQueries({ queryKey: [businessId] });
      return status;
    },
    refetchInterval: query => query.state.data?.status === "running" && STATUS_POLL_INTERVAL_MS,
    meta: { isTransient: true }
  });
}
