import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { LocalFile } from "../../platform/media";
import { useAccount } from "../../services/account";
import { sendWithAccessToken } from "../../services/api/accountClient";
import { RequestError, type RequestProblem } from "../../services/api/requestError";

export interface DocumentRequest {
  /** A path of the API, with its query string. */
  url: string;
  fileName: string;
  mimeType: string;
}

/** Downloads a file with the bearer token, and passes it to `handleFile` or the system's viewer. */
export function useDocumentDownload(
  handleFile?: (file: LocalFile) => Promise<void>
): UseMutationResult<void, Error, DocumentRequest> {
  const { userId, runtime } = useAccount();
  const { apiUrl, media } = runtime.services;
  return useMutation({
    async mutationFn(request) {
      const file = await sendWithAccessToken(runtime.sessions, userId, async accessToken => {
        const result = await media
          .downloadFile({ ...request, url: apiUrl + request.url, accessToken })
          .catch((error: Error) => {
            throw new RequestError({ status: 0, code: "NO_CONNECTION", detail: error.message });
          });
        if ("problem" in result) throw new RequestError(result.problem as RequestProblem);
        return result.file;
      });
      await (handleFile ? handleFile(file) : media.openFile(file));
    }
  });
}
