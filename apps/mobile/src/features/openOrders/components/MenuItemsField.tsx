import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Gutter,
  ListSkeleton,
  PickerField,
  QueryContent,
  SearchField,
  Sheet,
  Text
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useCatalogQuery } from "../../pos/catalogStore";
import { CheckboxRow } from "../../team/components/CheckboxRow";
import { searchMenu } from "../orderDisplay";

const MAX_ROW_COUNT = 60;

interface MenuItemsFieldProps {
  productIds: string[];
  onChange(productIds: string[]): void;
}

function MenuChecklist({
  productIds,
  onChange,
  onDone
}: MenuItemsFieldProps & { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { businessId, location } = useWorkspace();
  const query = useCatalogQuery(businessId, location.id);
  const [search, setSearch] = useState("");
  return (
    <>
      <SearchField
        placeholder={t("openOrders.menu.search")}
        value={search}
        onChangeText={setSearch}
      />
      <QueryContent
        query={{ ...query, data: query.data && searchMenu(query.data, search) }}
        skeleton={<ListSkeleton />}
      >
        {products => (
          <>
            {products.slice(0, MAX_ROW_COUNT).map(({ id, name }) => (
              <CheckboxRow
                key={id}
                title={name}
                isChecked={productIds.includes(id)}
                onChange={isChecked =>
                  onChange(
                    isChecked ? [...productIds, id] : productIds.filter(other => other !== id)
                  )
                }
              />
            ))}
            <Gutter>
              <Text color="textSecondary" align="center">
                {products.length === 0 &&
                  (search
                    ? t("common.states.noResultsTitle", { search })
                    : t("openOrders.menu.emptyMessage"))}
                {products.length > MAX_ROW_COUNT && t("inventory.searchForMore")}
              </Text>
              <Button label={t("pos.receipt.done")} onPress={onDone} />
            </Gutter>
          </>
        )}
      </QueryContent>
    </>
  );
}

/** Chooses the menu items that offer an option group. */
export function MenuItemsField(props: MenuItemsFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("openOrders.options.products");
  return (
    <>
      <PickerField
        label={label}
        valueLabel={t("openOrders.options.productCount", { count: props.productIds.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} isTall onClose={() => setIsOpen(false)}>
          <MenuChecklist {...props} onDone={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
