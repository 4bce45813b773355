import { EXPENSE_CATEGORIES, type ExpenseCategory } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  StatusBadge,
  Text
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { CATEGORY_ICON_STYLES } from "../categoryIcons";
import { useExpenseListQuery, type Expense } from "../queries";

function ExpenseRow({ expense, onPress }: { expense: Expense; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useWorkspace();
  const categoryName = t(`expenses.categories.${expense.category}`);
  return (
    <ListRow
      title={expense.description || categoryName}
      subtitle={`${formatDay(expense.date)} · ${categoryName}`}
      leading={<IconTile {...CATEGORY_ICON_STYLES[expense.category]} />}
      onPress={onPress}
      trailing={
        <>
          <Text variant="rowTitle">{formatMoney(expense.amount)}</Text>
          {expense.isReversed && <StatusBadge label={t("expenses.reversed")} tone="red" />}
        </>
      }
    />
  );
}

export function ExpenseListScreen({ navigation }: ScreenProps<"ExpenseList">): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<ExpenseCategory>();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useExpenseListQuery(category, search);
  const addAction = {
    label: t("expenses.add"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewExpense")
  };

  function clearFilters(): void {
    setSearchText("");
    setCategory(undefined);
  }

  return (
    <Screen title={t("expenses.title")} actions={<IconButton icon="plus" {...addAction} />}>
      <SearchField
        placeholder={t("expenses.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Chips
        value={category}
        onChange={setCategory}
        options={[undefined, ...EXPENSE_CATEGORIES].map(value => ({
          value,
          label: t(value ? `expenses.categories.${value}` : "common.all")
        }))}
      />
      <PagedList
        query={query}
        renderItem={expense => (
          <ExpenseRow
            expense={expense}
            onPress={() => navigation.navigate("ExpenseDetail", { expenseId: expense.id })}
          />
        )}
        emptyState={
          search || category ? (
            <NoResultsState search={search} onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="wallet-outline"
              tone="blue"
              title={t("expenses.emptyTitle")}
              message={t("expenses.emptyMessage")}
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
