import type { components, paths } from "./generated";

/** The server's named schemas, such as `Schemas["Product"]`. */
export type Schemas = components["schemas"];

export type HttpMethod = "get" | "post" | "put" | "patch" | "delete";

export type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type BodyOption<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { "application/json": infer Body } ? Body : FormData }
  : { body?: never };

export interface TransportOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Receives the fraction of the body that has been sent. */
  onUploadProgress?(fraction: number): void;
}

type RequestOptions<Operation> = TransportOptions &
  BodyOption<Operation> &
  (Operation extends { parameters: infer Parameters } ? Parameters : never);

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { "application/json": infer Body } } };
}
  ? Body
  : void;

/** One function for each HTTP method, typed by the path as it stands in the OpenAPI file. */
export type ApiClient = {
  [Method in HttpMethod]: <Path extends PathWithMethod<Method>>(
    path: Path,
    options: RequestOptions<paths[Path][Method]>
  ) => Promise<ResponseBody<paths[Path][Method]>>;
};
