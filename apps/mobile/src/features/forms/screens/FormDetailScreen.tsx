import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Avatar,
  Button,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Row,
  Screen,
  ScreenFooter,
  useFeedback
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useDocumentDownload } from "../../media/useDocumentDownload";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { ListItemScreen } from "../../team/components/ListItemScreen";
import { formatAnswer } from "../fieldDisplay";
import {
  useCreateFormLink,
  useFormResponses,
  useForms,
  useRemoveForm,
  useRevokeFormLink,
  type Form,
  type FormResponse
} from "../queries";

function ResponseRow({
  response: { id, fields, answers, memberName, createdAt }
}: {
  response: FormResponse;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const workspace = useWorkspace();
  const firstAnswer =
    fields.map(field => formatAnswer(field, answers[field.id], workspace)).find(Boolean) ??
    t("forms.noAnswer");
  return (
    <ListRow
      title={firstAnswer}
      subtitle={`${memberName ?? t("forms.visitor")} · ${workspace.formatDateTime(createdAt)}`}
      leading={<Avatar name={memberName ?? firstAnswer} />}
      onPress={() => navigation.navigate("FormResponse", { responseId: id })}
    />
  );
}

function FormDetail({
  form: { id: formId, title, isOpen, linkUrl, responseCount }
}: {
  form: Form;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const { printer } = useServices();
  const { businessId } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const runConfirmedAction = useConfirmedAction();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const createLink = useCreateFormLink(formId);
  const revokeLink = useRevokeFormLink(formId);
  const removeForm = useRemoveForm(formId);
  const download = useDocumentDownload(file => printer.shareFile(file));
  const exportRequest = {
    url: `/businesses/${businessId}/forms/${formId}/responses.csv`,
    fileName: `${title}.csv`,
    mimeType: "text/csv"
  };
  const summary = [
    t("forms.responseCount", { count: responseCount ?? 0 }),
    !isOpen && t("forms.closed"),
    isOpen && linkUrl && t("forms.hasLink")
  ];

  return (
    <Screen
      title={title}
      subtitle={summary.filter(Boolean).join(" · ")}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t("forms.edit")}
            requiresConnection
            onPress={() => navigation.navigate("EditForm", { formId })}
          />
          <IconButton
            icon="dots-vertical"
            label={t("forms.more")}
            requiresConnection
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
    >
      <Column isFlexible>
        <PagedList
          query={useFormResponses(formId)}
          renderItem={response => <ResponseRow response={response} />}
          emptyState={
            <EmptyState
              icon="inbox-outline"
              tone="violet"
              title={t("forms.noResponsesTitle")}
              message={t("forms.noResponsesMessage")}
            />
          }
        />
      </Column>
      {isOpen && (
        <ScreenFooter>
          <Row gap="sm">
            <Button
              isFlexible
              label={t("forms.fillIn")}
              variant="tonal"
              requiresConnection
              onPress={() => navigation.navigate("FillForm", { formId })}
            />
            <Button
              isFlexible
              label={t("forms.shareLink")}
              isLoading={createLink.isPending}
              requiresConnection
              onPress={() =>
                createLink
                  .mutateAsync()
                  .then(({ url }) => printer.shareLink(url, title))
                  .catch(showErrorToast)
              }
            />
          </Row>
        </ScreenFooter>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={title}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: t("forms.export"),
              icon: "tray-arrow-down",
              onPress: () => download.mutate(exportRequest, { onError: showErrorToast })
            },
            linkUrl !== null && {
              label: t("forms.revokeLink"),
              icon: "link-variant-off",
              tone: "amber",
              onPress: () =>
                runConfirmedAction({
                  title: t("forms.revokeTitle", { title }),
                  message: t("forms.revokeMessage"),
                  confirmLabel: t("forms.revokeLink"),
                  run: revokeLink.mutateAsync
                })
            },
            {
              label: t("forms.delete"),
              icon: "trash-can-outline",
              tone: "red",
              onPress: () =>
                runConfirmedAction({
                  title: t("forms.deleteTitle", { title }),
                  message: t("forms.deleteMessage"),
                  confirmLabel: t("forms.delete"),
                  run: () => removeForm.mutateAsync().then(goBack)
                })
            }
          ]}
        />
      )}
    </Screen>
  );
}

export function FormDetailScreen({ route }: ScreenProps<"FormDetail">): ReactElement {
  const { t } = useTranslation();
  return (
    <ListItemScreen title={t("forms.title")} query={useForms()} id={route.params.formId}>
      {form => <FormDetail form={form} />}
    </ListItemScreen>
  );
}
