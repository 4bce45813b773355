import { getDocumentSide, type ProjectLinkKind } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  ListRow,
  NoResultsState,
  PagedList,
  SearchField,
  Sheet,
  Text
} from "../../../components/ui";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { getDocumentTitle, joinDetails } from "../../documents/documentDisplay";
import { useDocumentListQuery } from "../../documents/queries";
import { useExpenseListQuery } from "../../expenses/queries";
import { LINK_ICON_STYLES } from "../projectDisplay";

interface PickerProps {
  search: string;
  emptyState: ReactElement;
  onSelect(recordId: string): void;
}

function DocumentPicker({
  kind,
  search,
  emptyState,
  onSelect
}: PickerProps & { kind: "invoice" | "bill" }): ReactElement {
  const { formatMoney, formatDay } = useWorkspace();
  return (
    <PagedList
      query={useDocumentListQuery(getDocumentSide(kind), { kind }, search)}
      emptyState={emptyState}
      renderItem={document => (
        <ListRow
          title={document.contactName}
          subtitle={joinDetails([getDocumentTitle(document), formatDay(document.issueDate)])}
          trailing={<Text variant="rowTitle">{formatMoney(document.total)}</Text>}
          onPress={() => onSelect(document.id)}
        />
      )}
    />
  );
}

function ExpensePicker({ search, emptyState, onSelect }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useWorkspace();
  const query = useExpenseListQuery(undefined, search);
  return (
    <PagedList
      query={query}
      items={query.data?.filter(expense => !expense.isReversed)}
      emptyState={emptyState}
      renderItem={expense => (
        <ListRow
          title={expense.description || t(`expenses.categories.${expense.category}`)}
          subtitle={formatDay(expense.date)}
          trailing={<Text variant="rowTitle">{formatMoney(expense.amount)}</Text>}
          onPress={() => onSelect(expense.id)}
        />
      )}
    />
  );
}

interface LinkPickerSheetProps {
  kind: ProjectLinkKind;
  onSelect(recordId: string): void;
  onClose(): void;
}

function LinkPicker({ kind, onSelect }: LinkPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const emptyState = search ? (
    <NoResultsState search={search} onClear={() => setSearchText("")} />
  ) : (
    <EmptyState
      {...LINK_ICON_STYLES[kind]}
      title={t("projects.links.emptyTitle")}
      message={t(`projects.links.${kind}.emptyMessage`)}
    />
  );
  const pickerProps = { search, emptyState, onSelect };
  return (
    <>
      <SearchField
        placeholder={t("common.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      {kind === "expense" ? (
        <ExpensePicker {...pickerProps} />
      ) : (
        <DocumentPicker kind={kind} {...pickerProps} />
      )}
    </>
  );
}

export function LinkPickerSheet(props: LinkPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`projects.links.${props.kind}.add`)} isTall onClose={props.onClose}>
      <LinkPicker {...props} />
    </Sheet>
  );
}
