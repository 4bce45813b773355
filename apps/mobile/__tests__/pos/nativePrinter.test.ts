import { printAsync, printToFileAsync } from "expo-print";
import Share from "react-native-share";
import { nativePrinter } from "../../src/platform/native/printer";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));

describe("the native printer", () => {
  it("resolves when the iOS print dialog is cancelled", async () => {
    jest.mocked(printAsync).mockRejectedValue({ code: "ERR_PRINT_INCOMPLETE" });
    await expect(nativePrinter.printHtml("<p></p>")).resolves.toBeUndefined();
  });

  it("rejects when printing fails", async () => {
    jest.mocked(printAsync).mockRejectedValue(new Error("no printer"));
    await expect(nativePrinter.printHtml("<p></p>")).rejects.toThrow("no printer");
  });

  it("shares the rendered PDF file without failing on cancel", async () => {
    jest
      .mocked(printToFileAsync)
      .mockResolvedValue({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 });
    await nativePrinter.shareHtmlAsPdf("<p></p>", "POS-1");
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        url: "file:///cache/Print/1.pdf",
        type: "application/pdf",
        failOnCancel: false
      })
    );
  });
});
