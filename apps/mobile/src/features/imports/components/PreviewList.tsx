import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  Column,
  Gutter,
  IconTile,
  ListRow,
  RowDivider,
  Text,
  type IconName
} from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import type { Tone } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";

type PreviewRow = Schemas["ImportPreviewRow"];
type RowAction = PreviewRow["action"];

export const ROW_ACTIONS: RowAction[] = ["create", "update", "skip", "unchanged"];

export const ACTION_STYLES: Record<RowAction, { icon: IconName; tone: Tone }> = {
  create: { icon: "plus", tone: "green" },
  update: { icon: "pencil-outline", tone: "blue" },
  skip: { icon: "alert-outline", tone: "amber" },
  unchanged: { icon: "equal", tone: "violet" }
};

function PreviewListRow({
  row: { rowNumber, action, name, detail, price, stock, problem }
}: {
  row: PreviewRow;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useWorkspace();
  const rowLabel = t("imports.row", { number: rowNumber });
  const reason =
    problem &&
    t(`imports.reasons.${problem.reason}`, {
      field: problem.field ? t(`imports.fields.${problem.field}`) : "",
      value: problem.value ?? ""
    });
  return (
    <ListRow
      title={name || rowLabel}
      subtitle={[name && rowLabel, reason ?? detail].filter(Boolean).join(" · ")}
      leading={<IconTile {...ACTION_STYLES[action]} />}
      trailing={
        <>
          {price && <Text variant="rowTitle">{formatMoney(price)}</Text>}
          {stock && (
            <Text variant="secondary">
              {t("imports.inStock", { quantity: formatNumber(stock) })}
            </Text>
          )}
        </>
      }
    />
  );
}

export function PreviewList({
  preview: { counts, rows }
}: {
  preview: Schemas["ImportPreview"];
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const actions = ROW_ACTIONS.filter(action => counts[action] > 0);
  const [action, setAction] = useState(actions[0] ?? "create");
  const shownRows = rows.filter(row => row.action === action);
  return (
    <Column isFlexible>
      <Chips
        value={action}
        onChange={setAction}
        options={actions.map(value => ({
          value,
          label: `${t(`imports.actions.${value}`)} ${formatNumber(counts[value])}`
        }))}
      />
      <FlashList
        key={action}
        data={shownRows}
        renderItem={({ item }) => <PreviewListRow row={item} />}
        ItemSeparatorComponent={RowDivider}
        ListFooterComponent={
          shownRows.length < counts[action] ? (
            <Gutter>
              <Text variant="secondary" align="center">
                {t("imports.moreRows", { count: shownRows.length })}
              </Text>
            </Gutter>
          ) : null
        }
      />
    </Column>
  );
}
