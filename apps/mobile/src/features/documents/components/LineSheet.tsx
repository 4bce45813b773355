import type { DocumentSide } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormDecimalField,
  FormTextField,
  useFormSubmission,
  useSchemaForm
} from "../../../components/form";
import { Button, Column, Gutter, Row, Sheet } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { lineFormSchema, type LineValues } from "../documentFormValues";
import { LinePicker } from "./LinePicker";

interface LineSheetProps {
  side: DocumentSide;
  /** Omit to add a line. */
  line?: LineValues;
  defaultDiscountPct: string;
  onSave(line: LineValues): void;
  onRemove(): void;
  onClose(): void;
}

function LineForm({
  side,
  line,
  defaultDiscountPct,
  onSave,
  onRemove,
  initialValues
}: LineSheetProps & { initialValues: Partial<LineValues> }): ReactElement {
  const { t } = useTranslation();
  const { business } = useWorkspace();
  const hasTax = business.isTaxRegistered || side === "purchases";
  const form = useSchemaForm(lineFormSchema, {
    productId: null,
    sourceLineNumber: null,
    qty: "1",
    unitsPerPack: "1",
    discountPct: defaultDiscountPct,
    ...initialValues,
    taxRate: hasTax ? (initialValues.taxRate ?? business.defaultTaxRate) : "0"
  });
  const { control } = form;
  const { submitForm } = useFormSubmission(form, async values => onSave(values));
  const hasPacks =
    side === "purchases" && !!initialValues.productId && !initialValues.sourceLineNumber;
  return (
    <Gutter>
      <FormTextField control={control} name="description" label={t("documents.line.description")} />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormDecimalField control={control} name="qty" label={t("documents.line.qty")} />
        </Column>
        <Column isFlexible>
          <FormDecimalField
            control={control}
            name="unitPrice"
            label={t("documents.line.unitPrice")}
            suffix={business.currency}
          />
        </Column>
      </Row>
      {hasPacks && (
        <FormDecimalField
          control={control}
          name="unitsPerPack"
          label={t("documents.line.unitsPerPack")}
          hint={t("documents.line.unitsPerPackHint")}
        />
      )}
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <FormDecimalField
            control={control}
            name="discountPct"
            label={t("documents.line.discount")}
            suffix="%"
          />
        </Column>
        {hasTax && (
          <Column isFlexible>
            <FormDecimalField
              control={control}
              name="taxRate"
              label={t("documents.line.taxRate")}
              isPercentage
            />
          </Column>
        )}
      </Row>
      <Button label={t("documents.line.save")} onPress={submitForm} />
      {line && <Button label={t("documents.line.remove")} variant="danger" onPress={onRemove} />}
    </Gutter>
  );
}

export function LineSheet(props: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  const [initialValues, setInitialValues] = useState<Partial<LineValues> | undefined>(props.line);
  return (
    <Sheet
      title={t(props.line ? "documents.line.edit" : "documents.line.add")}
      isTall={!props.line}
      onClose={props.onClose}
    >
      {initialValues ? (
        <LineForm {...props} initialValues={initialValues} />
      ) : (
        <LinePicker side={props.side} onSelect={setInitialValues} />
      )}
    </Sheet>
  );
}
