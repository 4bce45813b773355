import type { Printer } from "../../src/platform/printer";
import { browserMediaServices } from "./media";

/** A browser cannot make a PDF file, so both actions open the page in a tab that can print it. */
async function openHtml(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
}

export const browserPrinter: Printer = {
  printHtml: openHtml,
  shareHtmlAsPdf: openHtml,
  shareFile: browserMediaServices.openFile,
  shareLink: async url => void window.open(url)
};
