import { buffer } from "node:stream/consumers";
import sharp from "sharp";
import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import type { MailAttachment } from "../../mail/mailer";
import { findMember } from "../businesses/access_service";
import type { Business } from "../businesses/business_schemas";
import { findContact } from "../contacts/contact_service";
import { loadDocument } from "../documents/document_access";
import type { StoredDocument } from "../documents/document_schemas";
import { readMediaContent } from "../uploads/media_service";
import { renderDocumentPdf } from "./document_pdf";
import type { DocumentView } from "./document_view";
import { selectLocation } from "./sending_repository";
import type { DocumentOrigin } from "./sending_schemas";
import { buildDocumentView } from "./view_builder";

const LOGO_PIXELS = { width: 504, height: 168 };

export interface OwnedDocument {
  business: Business;
  document: StoredDocument;
}

/** Loads a document for a job or a link. Its sender need not be a member any more. */
export async function loadOwnedDocument(
  { pool, clock }: ServerContext,
  { businessId, documentId, userId }: DocumentOrigin
): Promise<OwnedDocument> {
  const member = await findMember(pool, businessId, userId);
  const { business } = requireRecord(member, `businessId ${businessId}`);
  return { business, document: await loadDocument(pool, business, documentId, clock.getNow()) };
}

/** Images are stored as WebP, which a PDF cannot hold. */
export async function loadLogoPng(
  context: ServerContext,
  { logoMediaId }: Business
): Promise<Buffer | null> {
  if (!logoMediaId) return null;
  const content = await buffer(await readMediaContent(context, logoMediaId, "original"));
  return sharp(content)
    .resize({ ...LOGO_PIXELS, fit: "inside", withoutEnlargement: true })
    .png()
    .toBuffer();
}

export async function loadDocumentView(
  context: ServerContext,
  { business, document }: OwnedDocument
): Promise<DocumentView> {
  const { pool, clock } = context;
  const { contactId, locationId, sourceDocumentId } = document;
  const contact = await findContact(pool, business.id, contactId);
  const source = sourceDocumentId
    ? await loadDocument(pool, business, sourceDocumentId, clock.getNow())
    : null;
  return buildDocumentView({
    business,
    document,
    contact: requireRecord(contact, `contactId ${contactId}`),
    location: await selectLocation(pool, locationId),
    sourceNumber: source?.number ?? null,
    logoPng: await loadLogoPng(context, business)
  });
}

export async function createPdfFile(view: DocumentView): Promise<MailAttachment> {
  return {
    // The number of an opening balance is typed by a user.
    filename: `${(view.number || view.title).replace(/[^\p{L}\p{N}-]+/gu, "_")}.pdf`,
    contentType: "application/pdf",
    content: await renderDocumentPdf(view)
  };
}
