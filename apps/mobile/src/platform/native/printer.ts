import { printAsync, printToFileAsync } from "expo-print";
import Share from "react-native-share";
import type { Printer } from "../printer";

// iOS rejects with this code when the user closes the print dialog. Android resolves.
const CANCELLATION_CODE = "ERR_PRINT_INCOMPLETE";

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
    await Share.open({
      url: uri,
      type: "application/pdf",
      title,
      subject: title,
      failOnCancel: false
    });
  }
};
