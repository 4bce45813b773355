import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Screen,
  ScrollContent,
  StatusBadge
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useForms } from "../queries";

export function FormListScreen({ navigation }: ScreenProps<"FormList">): ReactElement {
  const { t } = useTranslation();
  const canManage = useWorkspace().hasPermission("forms.manage");
  const query = useForms();
  const addAction = {
    label: t("forms.add"),
    requiresConnection: true,
    onPress: () => navigation.navigate("NewForm")
  };
  return (
    <Screen
      title={t("forms.title")}
      isGrouped
      actions={canManage && <IconButton icon="plus" {...addAction} />}
    >
      <QueryContent query={query}>
        {forms =>
          forms.length === 0 ? (
            <EmptyState
              icon="form-select"
              tone="violet"
              title={t("forms.emptyTitle")}
              message={t(canManage ? "forms.emptyMessage" : "forms.emptyMemberMessage")}
              action={canManage && addAction}
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <RowGroup>
                {forms.map(({ id: formId, title, fields, isOpen, responseCount }) => (
                  <ListRow
                    key={formId}
                    title={title}
                    subtitle={
                      responseCount === null
                        ? t("forms.questionCount", { count: fields.length })
                        : t("forms.responseCount", { count: responseCount })
                    }
                    leading={<IconTile icon="form-select" tone="violet" />}
                    trailing={
                      isOpen ? undefined : <StatusBadge label={t("forms.closed")} tone="amber" />
                    }
                    onPress={() =>
                      navigation.navigate(canManage ? "FormDetail" : "FillForm", { formId })
                    }
                  />
                ))}
              </RowGroup>
            </ScrollContent>
          )
        }
      </QueryContent>
    </Screen>
  );
}
