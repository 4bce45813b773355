import { idSchema, MAX_FILE_BYTES } from "@tradehall/shared";
import { z } from "zod";
import { receiveFile } from "../../http/multipart";
import { defineRoute } from "../../http/route";
import { exportContacts, exportProducts } from "./export_service";
import {
  importKindSchema,
  importPreviewSchema,
  importSettingsSchema,
  importStatusSchema,
  uploadedImportSchema
} from "./import_schemas";
import {
  assertImportPermission,
  getImportStatus,
  previewImport,
  startImport,
  uploadImport
} from "./import_service";

// An import needs the permission to manage its kind of record, which the service checks.
export const importRoutes = [
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/imports",
    operationId: "uploadImport",
    summary: "Upload a CSV, XLSX or vCard file, and get its columns matched to fields",
    access: "member",
    query: z.object({ kind: importKindSchema }),
    isUpload: true,
    response: uploadedImportSchema,
    handle({ context, member, query, request, response }) {
      assertImportPermission(member, query.kind);
      return receiveFile({ request, response }, MAX_FILE_BYTES, file =>
        uploadImport(context, member, query.kind, file.path)
      );
    }
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/imports/{importId}/preview",
    operationId: "previewImport",
    summary: "Show what an import would create, update and skip",
    access: "member",
    body: importSettingsSchema,
    response: importPreviewSchema,
    handle: ({ context, member, params, body }) =>
      previewImport(context, member, params.importId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/imports/{importId}/start",
    operationId: "startImport",
    summary: "Start an all-or-nothing import in the background",
    access: "member",
    body: importSettingsSchema,
    response: importStatusSchema,
    handle: ({ context, member, params, body }) =>
      startImport(context, member, params.importId, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/imports/{importId}",
    operationId: "getImportStatus",
    summary: "Get an import's progress and result",
    access: "member",
    response: importStatusSchema,
    handle: ({ context, member, params }) => getImportStatus(context, member, params.importId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/exports/products",
    operationId: "exportProducts",
    summary: "Download the products, with one location's stock, as CSV",
    access: "products.manage",
    query: z.object({ locationId: idSchema }),
    downloadType: "text/csv",
    async handle({ context, member, query, response }) {
      const csv = await exportProducts(context, member, query.locationId);
      response.attachment("products.csv").send(csv);
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/exports/contacts",
    operationId: "exportContacts",
    summary: "Download the contacts as CSV",
    access: "contacts.manage",
    downloadType: "text/csv",
    async handle({ context, member, response }) {
      const csv = await exportContacts(context, member);
      response.attachment("contacts.csv").send(csv);
    }
  })
];
