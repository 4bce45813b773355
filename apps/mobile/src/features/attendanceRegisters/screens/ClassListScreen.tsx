import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  PagedList,
  Screen
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useClassListQuery } from "../classQueries";
import { PlacesBadge } from "../components/PlacesBadge";
import { SESSION_ICON_STYLES, useTimetableFormatter } from "../sessionDisplay";

export function ClassListScreen({ navigation }: ScreenProps<"ClassList">): ReactElement {
  const { t } = useTranslation();
  const formatTimetable = useTimetableFormatter();
  const addAction = {
    label: t("attendanceRegisters.class.add"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewClass")
  };
  return (
    <Screen
      title={t("attendanceRegisters.class.plural")}
      actions={<IconButton icon="plus" {...addAction} />}
    >
      <PagedList
        query={useClassListQuery()}
        renderItem={summary => (
          <ListRow
            title={summary.name}
            subtitle={`${formatTimetable(summary)}\n${summary.teacherName}`}
            leading={<IconTile {...SESSION_ICON_STYLES.lesson} size={44} />}
            trailing={<PlacesBadge summary={summary} />}
            onPress={() => navigation.navigate("Class", { classId: summary.id })}
          />
        )}
        emptyState={
          <EmptyState
            {...SESSION_ICON_STYLES.lesson}
            title={t("attendanceRegisters.class.emptyTitle")}
            message={t("attendanceRegisters.class.emptyMessage")}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
