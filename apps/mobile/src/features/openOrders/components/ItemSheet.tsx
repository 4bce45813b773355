import {
  applyOptions,
  calculateItemTotals,
  findUnsatisfiedGroup,
  itemNoteSchema,
  MAX_ORDER_ITEM_QTY,
  type OptionChoice
} from "@tradehall/shared";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextField, useFormSubmission, useSchemaForm } from "../../../components/form";
import { Banner, Button, Column, Gutter, Icon, ListRow, Sheet, Text } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { useWorkspace } from "../../business/workspace";
import type { RegisterProduct } from "../../pos/catalogStore";
import { describeGroupRule } from "../orderDisplay";
import type { OptionGroup } from "../queries";
import type { NewDraftItem } from "../useDraft";
import { CountField } from "./CountStepper";

const noteFormSchema = z.object({ note: itemNoteSchema });

const CHOICE_ICONS = {
  checkbox: ["checkbox-blank-outline", "checkbox-marked"],
  radio: ["radiobox-blank", "radiobox-marked"]
} as const;

/** Returns one portion of `product`, without a note. */
export function buildDraftItem(
  business: Schemas["Business"],
  product: RegisterProduct,
  groups: OptionGroup[] = [],
  choices: OptionChoice[] = []
): NewDraftItem {
  return {
    ...applyOptions(product.price, groups, choices),
    productId: product.id,
    name: product.name,
    taxRate: business.isTaxRegistered ? product.taxRate : "0",
    choices,
    qty: 1,
    note: ""
  };
}

interface GroupChoicesProps {
  group: OptionGroup;
  choices: OptionChoice[];
  onChange(choices: OptionChoice[]): void;
}

function GroupChoices({ group, choices, onChange }: GroupChoicesProps): ReactElement {
  const { formatMoney } = useWorkspace();
  const role = group.allowsMultiple ? "checkbox" : "radio";

  function toggleOption(name: string, isChosen: boolean): void {
    const otherChoices = choices.filter(
      choice => choice.groupId !== group.id || (group.allowsMultiple && choice.name !== name)
    );
    onChange(isChosen ? otherChoices : [...otherChoices, { groupId: group.id, name }]);
  }

  return (
    <Column>
      <Gutter>
        <Text variant="label" role="heading">{`${group.name} · ${describeGroupRule(group)}`}</Text>
      </Gutter>
      {group.options.map(({ name, priceDelta }) => {
        const isChosen = choices.some(
          choice => choice.groupId === group.id && choice.name === name
        );
        return (
          <ListRow
            key={name}
            title={name}
            role={role}
            aria-checked={isChosen}
            leading={
              <Icon
                name={CHOICE_ICONS[role][isChosen ? 1 : 0]}
                color={isChosen ? "primary" : "textSecondary"}
              />
            }
            trailing={
              new Big(priceDelta).gt(0) ? (
                <Text color="textSecondary">+{formatMoney(priceDelta)}</Text>
              ) : null
            }
            onPress={() => toggleOption(name, isChosen)}
          />
        );
      })}
    </Column>
  );
}

interface ItemSheetProps {
  product: RegisterProduct;
  groups: OptionGroup[];
  onAdd(item: NewDraftItem): void;
  onClose(): void;
}

function ItemForm({ product, groups, onAdd, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney } = useWorkspace();
  const [choices, setChoices] = useState<OptionChoice[]>([]);
  const [qty, setQty] = useState(1);
  const form = useSchemaForm(noteFormSchema, { note: "" });
  const item = buildDraftItem(business, product, groups, choices);
  const missingGroup = findUnsatisfiedGroup(groups, choices);
  const { submitForm, errorMessage } = useFormSubmission(form, async ({ note }) => {
    if (missingGroup)
      return form.setError("root", {
        message: t("openOrders.menu.chooseFirst", { name: missingGroup.name })
      });
    onAdd({ ...item, qty, note });
    onClose();
  });
  return (
    <>
      {groups.map(group => (
        <GroupChoices key={group.id} group={group} choices={choices} onChange={setChoices} />
      ))}
      <Gutter>
        <FormTextField
          control={form.control}
          name="note"
          label={t("openOrders.menu.note")}
          isOptional
        />
        <CountField
          label={t("openOrders.quantity")}
          value={qty}
          max={MAX_ORDER_ITEM_QTY}
          onChange={setQty}
        />
        {errorMessage && missingGroup && <Banner message={errorMessage} />}
        <Button
          label={t("openOrders.menu.add")}
          trailingLabel={formatMoney(calculateItemTotals(business, [item], () => qty).total)}
          onPress={submitForm}
        />
      </Gutter>
    </>
  );
}

export function ItemSheet(props: ItemSheetProps): ReactElement {
  return (
    <Sheet title={props.product.name} onClose={props.onClose}>
      <ItemForm {...props} />
    </Sheet>
  );
}
