import { printAsync, printToFileAsync } from "expo-print";
import Share from "react-native-share";
import type { Printer } from "../printer";

// iOS rejects with this code when the user closes the print dialog. Android resolves.
const CANCELLATION_CODE = "ERR_PRINT_INCOMPLETE";

async function openShareSheet(url: string, title: string, type?: string): Promise<void> {
  await Share.open({ url, type, title, subject: title, failOnCancel: false });
}

export const nativePrinter: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLATION_CODE) throw error;
    }
  },
  async shareHtmlAsPdf(html, title) {
    const { uri } = await printToFileAsync({ html });
    await openShareSheet(uri, title, "application/pdf");
  },
  shareFile: file => openShareSheet(file.uri, file.name, file.type),
  shareLink: openShareSheet
};
