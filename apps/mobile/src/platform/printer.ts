import type { LocalFile } from "./media";

/** Each function also resolves when the user cancels the system's dialog. */
export interface Printer {
  printHtml(html: string): Promise<void>;
  /** Renders `html` as a PDF file and opens the share sheet. */
  shareHtmlAsPdf(html: string, title: string): Promise<void>;
  /** Opens the share sheet with the file. */
  shareFile(file: LocalFile): Promise<void>;
  /** Opens the share sheet with a web address. */
  shareLink(url: string, title: string): Promise<void>;
}
