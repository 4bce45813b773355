import { extractText } from "unpdf";

/** Returns the text of each page, with whitespace collapsed. */
export async function readPdfPages(content) {
  const { text } = await extractText(new Uint8Array(content));
  return text.map(page => page.replace(/\s+/g, " "));
}
