import {
  isCreditNoteKind,
  isPayableKind,
  KINDS_BY_SIDE,
  PAYABLE_KIND_BY_SIDE,
  type DocumentKind,
  type DocumentSide
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Chips,
  EmptyState,
  IconButton,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  type SheetAction
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { DOCUMENT_ICON_STYLES } from "../documentDisplay";
import {
  useDocumentListQuery,
  useUnpaidTotalsQuery,
  type DocumentFilter,
  type DocumentState
} from "../queries";
import { DocumentRow } from "./DocumentRow";

function getStates(kind: DocumentKind | undefined): DocumentState[] {
  if (kind === "invoice") return ["unpaid", "overdue", "paid", "draft", "recurring", "cancelled"];
  if (!kind || isPayableKind(kind)) return ["unpaid", "overdue", "paid", "draft", "cancelled"];
  if (kind === "purchaseOrder") return ["awaited", "sent", "accepted", "draft", "cancelled"];
  return isCreditNoteKind(kind)
    ? ["draft", "cancelled"]
    : ["sent", "accepted", "draft", "cancelled"];
}

interface DocumentListProps {
  side: DocumentSide;
  initialFilter?: DocumentFilter;
  /** Listed first in the menu of things to create. */
  extraActions?: SheetAction[];
}

/** The whole list screen of one side. */
export function DocumentList({
  side,
  initialFilter = {},
  extraActions = []
}: DocumentListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasPermission, formatMoney } = useWorkspace();
  const [filter, setFilter] = useState(initialFilter);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useDocumentListQuery(side, filter, search);
  const { data: totals } = useUnpaidTotalsQuery(side);
  const { kind, state, contactId } = filter;
  const kinds: readonly DocumentKind[] = KINDS_BY_SIDE[side];
  const canManage = hasPermission(`${side}.manage`);

  function buildCreateAction(newKind: DocumentKind): SheetAction {
    return {
      ...DOCUMENT_ICON_STYLES[newKind],
      label: t(`documents.kinds.${newKind}.new`),
      requiresConnection: true,
      onPress: () => navigation.navigate("NewDocument", { side, kind: newKind, contactId })
    };
  }

  function clearFilters(): void {
    setSearchText("");
    setFilter({ contactId });
  }

  return (
    <Screen
      title={t(`documents.${side}.title`)}
      subtitle={
        totals?.unpaidCount && !contactId
          ? t(`documents.${side}.outstanding`, { amount: formatMoney(totals.unpaidAmount) })
          : undefined
      }
      actions={
        canManage && (
          <IconButton
            icon="plus"
            label={t("documents.create")}
            requiresConnection
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      <SearchField
        placeholder={t(`documents.${side}.searchPlaceholder`)}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Chips
        options={[undefined, ...kinds].map(value => ({
          value,
          label: t(value ? `documents.kinds.${value}.plural` : "common.all")
        }))}
        value={kind}
        onChange={value =>
          setFilter({
            contactId,
            kind: value,
            state: getStates(value).find(candidate => candidate === state)
          })
        }
      />
      <Chips
        options={[undefined, ...getStates(kind)].map(value => ({
          value,
          label: t(`documents.statuses.${value ?? "any"}`)
        }))}
        value={state}
        onChange={value => setFilter({ ...filter, state: value })}
      />
      <PagedList
        query={query}
        renderItem={document => <DocumentRow document={document} />}
        emptyState={
          search || state ? (
            <NoResultsState search={search} onClear={clearFilters} />
          ) : (
            <EmptyState
              {...DOCUMENT_ICON_STYLES[kind ?? PAYABLE_KIND_BY_SIDE[side]]}
              title={t(`documents.kinds.${kind ?? PAYABLE_KIND_BY_SIDE[side]}.none`)}
              message={t(`documents.${side}.emptyMessage`)}
              action={
                canManage && {
                  ...buildCreateAction(kind ?? PAYABLE_KIND_BY_SIDE[side]),
                  icon: "plus"
                }
              }
            />
          )
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title={t("documents.create")}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            ...extraActions,
            ...kinds.map(buildCreateAction),
            {
              icon: "history",
              tone: "blue",
              label: t(`documents.${side}.openingBalance`),
              hint: t("documents.opening.hint"),
              requiresConnection: true,
              onPress: () => navigation.navigate("OpeningBalance", { side })
            }
          ]}
        />
      )}
    </Screen>
  );
}
