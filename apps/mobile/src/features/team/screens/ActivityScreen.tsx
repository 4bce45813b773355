import {
  ACTIVITY_CATEGORIES,
  CATEGORY_BY_ACTIVITY_KIND,
  type ActivityCategory
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  EmptyState,
  NoResultsState,
  PagedList,
  Screen,
  type IconName
} from "../../../components/ui";
import type { Tone } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { describeActivity } from "../describeActivity";
import { useActivityQuery } from "../queries";

const CATEGORY_ICONS: Record<ActivityCategory, { icon: IconName; tone: Tone }> = {
  team: { icon: "account-group-outline", tone: "amber" },
  prices: { icon: "tag-outline", tone: "green" },
  stock: { icon: "package-variant-closed", tone: "orange" },
  money: { icon: "cash", tone: "blue" },
  settings: { icon: "cog-outline", tone: "violet" }
};

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [category, setCategory] = useState<ActivityCategory>();
  const options = ACTIVITY_CATEGORIES.map(value => ({
    value,
    label: t(`team.activity.categories.${value}`)
  }));
  return (
    <Screen title={t("team.activity.title")} subtitle={workspace.business.name}>
      <Chips
        options={[{ value: undefined, label: t("common.all") }, ...options]}
        value={category}
        onChange={setCategory}
      />
      <PagedList
        query={useActivityQuery(category)}
        renderItem={entry => (
          <SettingsRow
            {...CATEGORY_ICONS[CATEGORY_BY_ACTIVITY_KIND[entry.kind] ?? "settings"]}
            title={describeActivity(entry, workspace)}
            subtitle={[
              entry.actorName,
              entry.locationName,
              workspace.formatDateTime(entry.occurredAt)
            ]
              .filter(Boolean)
              .join(" · ")}
          />
        )}
        emptyState={
          category ? (
            <NoResultsState search="" onClear={() => setCategory(undefined)} />
          ) : (
            <EmptyState
              icon="history"
              tone="blue"
              title={t("team.activity.emptyTitle")}
              message={t("team.activity.emptyMessage")}
            />
          )
        }
      />
    </Screen>
  );
}
