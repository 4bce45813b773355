import {
  amountSchema,
  calculateLineAmount,
  calculateStatedTotals,
  MAX_DOCUMENT_LINE_COUNT,
  type DocumentSide
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner, IconTile, ListRow, RowGroup, Section } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import type { DocumentValues, LineValues } from "../documentFormValues";
import { LineRow, TotalRows } from "./LineRows";
import { LineSheet } from "./LineSheet";

interface LinesFieldProps {
  control: Control<DocumentValues>;
  side: DocumentSide;
  pricesIncludeTax: boolean;
  defaultDiscountPct: string;
}

export function LinesField({
  control,
  side,
  pricesIncludeTax,
  defaultDiscountPct
}: LinesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWorkspace().business;
  const { field, fieldState } = useController({ control, name: "lines" });
  const statedTax = amountSchema.safeParse(useWatch({ control, name: "statedTax" })).data ?? null;
  // The index after the last line adds one.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const lines = field.value;

  function replaceLine(index: number, replacements: LineValues[]): void {
    field.onChange([...lines.slice(0, index), ...replacements, ...lines.slice(index + 1)]);
    setOpenIndex(null);
  }

  return (
    <Section title={t(pricesIncludeTax ? "documents.itemsWithTax" : "documents.items")}>
      <RowGroup>
        {lines.map((line, index) => (
          <LineRow
            key={index}
            line={line}
            amount={calculateLineAmount(line, currency).toFixed()}
            onPress={() => setOpenIndex(index)}
          />
        ))}
        {lines.length < MAX_DOCUMENT_LINE_COUNT && (
          <ListRow
            title={t("documents.line.add")}
            titleTone="green"
            leading={<IconTile icon="plus" tone="green" />}
            trailing={null}
            onPress={() => setOpenIndex(lines.length)}
          />
        )}
        {lines.length > 0 && (
          <TotalRows
            totals={calculateStatedTotals({ currency, pricesIncludeTax, lines }, statedTax)}
          />
        )}
      </RowGroup>
      {fieldState.error && lines.length === 0 && <Banner message={t("documents.line.required")} />}
      {openIndex !== null && (
        <LineSheet
          side={side}
          line={lines[openIndex]}
          defaultDiscountPct={defaultDiscountPct}
          onSave={line => replaceLine(openIndex, [line])}
          onRemove={() => replaceLine(openIndex, [])}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Section>
  );
}
