import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  Screen,
  ScreenFooter,
  ScrollContent,
  Text
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { formatAnswer } from "../fieldDisplay";
import { useFormResponse, useRemoveResponse } from "../queries";

export function FormResponseScreen({
  navigation,
  route
}: ScreenProps<"FormResponse">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const workspace = useWorkspace();
  const runConfirmedAction = useConfirmedAction();
  const removeResponse = useRemoveResponse(route.params.responseId);
  const removal = {
    title: t("forms.deleteResponseTitle"),
    message: t("forms.deleteResponseMessage"),
    confirmLabel: t("forms.deleteResponse"),
    run: () => removeResponse.mutateAsync().then(goBack)
  };
  return (
    <QueryScreen title={t("forms.response")} query={useFormResponse(route.params.responseId)}>
      {({ formTitle, fields, answers, memberName, createdAt, leadId }) => (
        <Screen
          title={formTitle}
          subtitle={`${memberName ?? t("forms.visitor")} · ${workspace.formatDateTime(createdAt)}`}
          isGrouped
        >
          <ScrollContent>
            <Card>
              {fields.map(field => (
                <Column key={field.id} gap="xs">
                  <Text variant="label">{field.label}</Text>
                  <Text selectable>
                    {formatAnswer(field, answers[field.id], workspace) || t("forms.noAnswer")}
                  </Text>
                </Column>
              ))}
            </Card>
            <Button
              label={t("forms.deleteResponse")}
              variant="danger"
              requiresConnection
              onPress={() => runConfirmedAction(removal)}
            />
          </ScrollContent>
          {leadId && workspace.hasPermission("crm.manage") && (
            <ScreenFooter>
              <Button
                label={t("forms.openLead")}
                onPress={() => navigation.navigate("Lead", { leadId })}
              />
            </ScreenFooter>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
