import { deriveValues } from "../../src/features/documents/documentFormValues";

function buildDocument(kind, line) {
  return {
    id: "source",
    kind,
    lines: [{ lineNumber: 1, qty: "10", movedQty: "0", convertedQty: "0", ...line }]
  };
}

it.each([
  ["order", "invoice", { movedQty: "6", convertedQty: "2" }, "8"],
  ["purchaseOrder", "bill", { movedQty: "6", convertedQty: "2" }, "4"],
  ["purchaseOrder", "bill", { movedQty: "2", convertedQty: "2" }, "8"]
])("continues %s as %s from %j with qty %s", (sourceKind, kind, line, expectedQty) => {
  expect(deriveValues(buildDocument(sourceKind, line), kind)).toMatchObject({
    sourceDocumentId: "source",
    lines: [{ qty: expectedQty, sourceLineNumber: 1 }]
  });
});

it("duplicates whole lines without linking them", () => {
  const values = deriveValues(buildDocument("order", { convertedQty: "10" }), "order");
  expect(values.sourceDocumentId).toBeUndefined();
  expect(values.lines).toMatchObject([{ qty: "10", sourceLineNumber: null }]);
});
