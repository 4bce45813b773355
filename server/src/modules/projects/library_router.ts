import { libraryFileInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { libraryFileSchema, libraryQuerySchema } from "./library_schemas";
import {
  getLibraryFile,
  listLibraryFiles,
  removeLibraryFile,
  saveLibraryFile
} from "./library_service";

export const libraryRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/library",
    operationId: "listLibraryFiles",
    summary: "List or search the document library, newest first",
    access: "projects.manage",
    query: libraryQuerySchema,
    response: createPageSchema(libraryFileSchema),
    handle: ({ context, member, query }) => listLibraryFiles(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/library/{fileId}",
    operationId: "getLibraryFile",
    summary: "Get a library document",
    access: "projects.manage",
    response: libraryFileSchema,
    handle: ({ context, member, params }) => getLibraryFile(context, member, params.fileId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/library/{fileId}",
    operationId: "saveLibraryFile",
    summary: "Add or edit a library document",
    access: "projects.manage",
    body: libraryFileInputSchema,
    handle: ({ context, member, params, body }) =>
      saveLibraryFile(context, member, params.fileId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/library/{fileId}",
    operationId: "removeLibraryFile",
    summary: "Delete a library document",
    access: "projects.manage",
    handle: ({ context, member, params }) => removeLibraryFile(context, member, params.fileId)
  })
];
