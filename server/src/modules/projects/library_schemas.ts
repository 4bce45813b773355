import { idSchema } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";
import { mediaSchema } from "../uploads/media_schemas";

export const libraryFileSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    notes: z.string(),
    projectId: z.uuid().nullable(),
    projectName: z.string().nullable(),
    createdAt: z.iso.datetime(),
    media: mediaSchema
  })
  .meta({ id: "LibraryFile" });
export type LibraryFile = z.infer<typeof libraryFileSchema>;
export type LibraryFileRecord = Omit<LibraryFile, "media"> & {
  businessId: string;
  mediaId: string;
};

export const libraryQuerySchema = pageQuerySchema.extend({
  search: searchSchema.describe("Each word matches the title, notes, file name or project name."),
  projectId: idSchema.optional()
});
export type LibraryQuery = z.infer<typeof libraryQuerySchema>;
