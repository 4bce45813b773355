import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, RowGroup, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { useToday } from "../../business/useToday";
import { ITEM_KINDS } from "../itemKinds";
import type { CalendarItem } from "../queries";

function ItemRow({ item }: { item: CalendarItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatTimes, formatPeriod } = useHrFormatters();
  const { icon, tone, openItem } = ITEM_KINDS[item.kind];
  const { startsAt, endsAt } = item;
  const allDayText = item.startDate === item.endDate ? t("calendar.allDay") : formatPeriod(item);
  return (
    <ListRow
      title={item.title || t(`calendar.kinds.${item.kind}`)}
      subtitle={[startsAt ? formatTimes({ startsAt, endsAt }) : allDayText, item.detail]
        .filter(Boolean)
        .join(" · ")}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => openItem(navigation, item)}
    />
  );
}

export function DayItems({ date, items }: { date: string; items: CalendarItem[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const day = useHrFormatters().formatShortDay(date);
  return (
    <Section title={date === useToday() ? t("calendar.todayHeading", { day }) : day}>
      <RowGroup>
        {items.map(item => (
          <ItemRow key={item.id} item={item} />
        ))}
        {items.length === 0 && (
          <ListRow
            title={t("calendar.nothingPlanned")}
            subtitle={t("calendar.add")}
            leading={<IconTile icon="plus" tone="green" />}
            onPress={() => navigation.navigate("NewEvent", { date })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
