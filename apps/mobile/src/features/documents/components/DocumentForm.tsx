import {
  getDocumentSide,
  isCreditNoteKind,
  isPayableKind,
  type DocumentKind
} from "@tradehall/shared";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  FormSwitch,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, DateField, Section, SwitchRow, ValueRow } from "../../../components/ui";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import type { Contact } from "../../contacts/queries";
import { CONTACT_KIND_BY_SIDE, getDueDateKind } from "../documentDisplay";
import { documentFormSchema, type DocumentValues } from "../documentFormValues";
import { useToday } from "../../business/useToday";
import { FormContactField } from "./FormContactField";
import { FormLocationField } from "./FormLocationField";
import { LinesField } from "./LinesField";

type ContactTerms = Pick<Contact, "name"> &
  Partial<Pick<Contact, "paymentTermDays" | "discountPct">>;

interface DocumentFormProps {
  title: string;
  subtitle?: string;
  kind: DocumentKind;
  initialValues: Partial<DocumentValues>;
  initialContact?: ContactTerms;
  isContactFixed?: boolean;
  /** Defaults to the business's setting on the sales side. */
  pricesIncludeTax?: boolean;
  onSubmit(values: DocumentValues): Promise<unknown>;
}

export function DocumentForm({
  kind,
  initialValues,
  initialContact,
  isContactFixed = false,
  pricesIncludeTax,
  ...screenProps
}: DocumentFormProps): ReactElement {
  const { t } = useTranslation();
  const { business, location } = useWorkspace();
  const today = useToday();
  const [contact, setContact] = useState(initialContact);
  const form = useSchemaForm(documentFormSchema, {
    id: useGeneratedId(),
    kind,
    locationId: location.id,
    sourceDocumentId: null,
    issueDate: today,
    dueDate: null,
    notes: "",
    supplierReference: "",
    statedTax: null,
    returnsStock: false,
    lines: [],
    shouldIssue: true,
    ...initialValues
  });
  const {
    control,
    formState: { errors }
  } = form;
  const [issueDate = today, dueDate, shouldIssue] = useWatch({
    control,
    name: ["issueDate", "dueDate", "shouldIssue"]
  });
  const side = getDocumentSide(kind);
  const dueDateKind = getDueDateKind(kind);
  const hasSource = !!initialValues.sourceDocumentId;
  const standingDiscountPct = (side === "sales" && contact?.discountPct) || "0";
  const termDays = isPayableKind(kind) ? contact?.paymentTermDays : undefined;
  const dueDateByTerms =
    termDays === undefined ? null : format(addDays(parseISO(issueDate), termDays), "yyyy-MM-dd");

  /** Lines that have the previous customer's standing discount take the new customer's. */
  function changeContact(nextContact: Contact): void {
    setContact(nextContact);
    if (side !== "sales") return;
    const lines = form
      .getValues("lines")
      .map(line =>
        Number(line.discountPct) === Number(standingDiscountPct)
          ? { ...line, discountPct: nextContact.discountPct }
          : line
      );
    form.setValue("lines", lines);
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t(shouldIssue ? `documents.kinds.${kind}.issue` : "documents.saveDraft")}
    >
      <Card>
        {hasSource || isContactFixed ? (
          <ValueRow
            label={t(`contacts.kinds.${CONTACT_KIND_BY_SIDE[side]}`)}
            value={contact?.name ?? ""}
          />
        ) : (
          <FormContactField
            control={control}
            name="contactId"
            side={side}
            contactName={contact?.name}
            onSelect={changeContact}
          />
        )}
      </Card>
      <LinesField
        control={control}
        side={side}
        pricesIncludeTax={pricesIncludeTax ?? (side === "sales" && business.pricesIncludeTax)}
        defaultDiscountPct={standingDiscountPct}
      />
      <Section title={t("documents.details")}>
        <Card>
          {isCreditNoteKind(kind) && (
            <FormSwitch
              control={control}
              name="returnsStock"
              label={t(`documents.${side}.returnsStock`)}
            />
          )}
          <FormDateField
            control={control}
            name="issueDate"
            label={t("documents.issueDate")}
            maxDate={today}
          />
          {dueDateKind && (
            <DateField
              label={t(`documents.dueDateLabels.${dueDateKind}`)}
              hint={isPayableKind(kind) && !dueDate ? t("documents.dueDateHint") : undefined}
              isOptional={!isPayableKind(kind)}
              minDate={issueDate}
              value={dueDate ?? dueDateByTerms}
              error={errors.dueDate?.message}
              onChange={date =>
                form.setValue("dueDate", date, { shouldDirty: true, shouldValidate: true })
              }
            />
          )}
          {!hasSource && <FormLocationField control={control} name="locationId" />}
          {side === "purchases" && (
            <FormTextField
              control={control}
              name="supplierReference"
              label={t("documents.supplierReference")}
              isOptional
            />
          )}
          {side === "purchases" && kind !== "purchaseOrder" && (
            <FormDecimalField
              control={control}
              name="statedTax"
              label={t("documents.statedTax")}
              hint={t("documents.statedTaxHint")}
              suffix={business.currency}
              isOptional
            />
          )}
          <FormTextField
            control={control}
            name="notes"
            label={t("documents.notes")}
            multiline
            isOptional
          />
          <SwitchRow
            label={t("documents.keepDraft")}
            value={!shouldIssue}
            onChange={isDraft => form.setValue("shouldIssue", !isDraft)}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
