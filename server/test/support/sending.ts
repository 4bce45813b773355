import {
  buildTextLine,
  createBusinessWithContact,
  createTestDocument,
  getDocumentPath
} from "./documents";

export async function createSendableDocument(overrides = {}, contactOverrides = {}) {
  const { business, contact } = await createBusinessWithContact({}, contactOverrides);
  const document = await createTestDocument(
    business,
    contact,
    [buildTextLine("120.00")],
    overrides
  );
  return {
    business,
    document,
    path: getDocumentPath(business, document),
    client: business.owner.client
  };
}
