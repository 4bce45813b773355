import {
  CONTACT_KINDS,
  idSchema,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  IMPORT_SKIP_REASONS,
  MAX_IMPORT_COLUMN_COUNT
} from "@tradehall/shared";
import { z } from "zod";

export const importKindSchema = z.enum(IMPORT_KINDS);
const importFieldSchema = z.enum([...IMPORT_FIELDS.products, ...IMPORT_FIELDS.contacts]);

const mappingSchema = z
  .partialRecord(importFieldSchema, z.int().min(0).max(MAX_IMPORT_COLUMN_COUNT))
  .describe("The index of the column that holds each field.");

export const importSettingsSchema = z
  .object({
    mapping: mappingSchema,
    locationId: idSchema.describe("The location that receives the stock of new products."),
    contactKind: z
      .enum(CONTACT_KINDS)
      .default("customer")
      .describe("For new contacts whose row names no kind.")
  })
  .meta({ id: "ImportSettings" });
export type ImportSettings = z.infer<typeof importSettingsSchema>;

export const uploadedImportSchema = z
  .object({
    id: z.uuid(),
    rowCount: z.int(),
    columns: z.array(z.object({ header: z.string(), example: z.string() })),
    mapping: mappingSchema
  })
  .meta({ id: "UploadedImport" });
export type UploadedImport = z.infer<typeof uploadedImportSchema>;

const rowActionSchema = z.enum(["create", "update", "unchanged", "skip"]);

const countsSchema = z
  .object({ create: z.int(), update: z.int(), unchanged: z.int(), skip: z.int() })
  .meta({ id: "ImportCounts" });
export type ImportCounts = z.infer<typeof countsSchema>;

const previewRowSchema = z
  .object({
    rowNumber: z.int(),
    action: rowActionSchema,
    name: z.string(),
    detail: z
      .string()
      .optional()
      .describe("A product's SKU, or a contact's email address or phone."),
    price: z.string().optional(),
    stock: z.string().optional(),
    problem: z
      .object({
        reason: z.enum(IMPORT_SKIP_REASONS),
        field: importFieldSchema.optional(),
        value: z.string().optional()
      })
      .optional()
  })
  .meta({ id: "ImportPreviewRow" });
export type PreviewRow = z.infer<typeof previewRowSchema>;

export const importPreviewSchema = z
  .object({
    counts: countsSchema,
    rows: z.array(previewRowSchema).describe("The first 500 rows of each action.")
  })
  .meta({ id: "ImportPreview" });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importStatusSchema = z
  .object({
    status: z.enum(["uploaded", "running", "done", "failed"]),
    progress: z.number(),
    counts: countsSchema.nullable()
  })
  .meta({ id: "ImportStatus" });
export type ImportStatus = z.infer<typeof importStatusSchema>;
