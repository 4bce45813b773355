import { MAX_TASK_FILE_COUNT } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Button,
  Card,
  IconButton,
  Row,
  Section,
  useFeedback
} from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { AttachmentSourceSheet } from "../../media/components/AttachmentSourceSheet";
import { MediaGrid } from "../../media/components/MediaGrid";
import { UploadList } from "../../media/components/UploadList";
import { useUploads } from "../../media/useUploads";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useCanChangeTask } from "../useCanChangeTask";
import { useAttachTaskFile, useDetachTaskFile, type Task } from "../taskQueries";

export function TaskFiles({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const canChange = useCanChangeTask(task);
  const attachFile = useAttachTaskFile(task.id);
  const detachFile = useDetachTaskFile(task.id);
  const [openSheet, setOpenSheet] = useState<"add" | "remove" | null>(null);
  const uploads = useUploads({
    onUploaded: media => void attachFile.mutateAsync(media.id).catch(showErrorToast),
    onUploadingChange: () => undefined
  });
  const remainingCount = MAX_TASK_FILE_COUNT - task.files.length - uploads.uploads.length;
  const hasFiles = task.files.length > 0;
  if (!canChange && !hasFiles) return null;

  function confirmRemoval({ id, fileName }: Schemas["Media"]): Promise<void> {
    return runConfirmed({
      title: t("projects.files.removeTitle", { name: fileName }),
      message: t("projects.files.removeMessage"),
      confirmLabel: t("projects.remove"),
      run: () => detachFile.mutateAsync(id)
    });
  }

  return (
    <Section title={t("projects.files.title")}>
      <Card>
        {hasFiles && <MediaGrid items={task.files} />}
        <UploadList {...uploads} />
        {canChange && (
          <Row gap="sm">
            <Button
              label={t("projects.files.attach")}
              icon="paperclip"
              variant="tonal"
              isFlexible
              isDisabled={remainingCount <= 0}
              requiresConnection
              onPress={() => setOpenSheet("add")}
            />
            {hasFiles && (
              <IconButton
                icon="trash-can-outline"
                label={t("projects.files.remove")}
                requiresConnection
                onPress={() => setOpenSheet("remove")}
              />
            )}
          </Row>
        )}
      </Card>
      {openSheet === "add" && (
        <AttachmentSourceSheet
          maxCount={remainingCount}
          allowsDocuments
          onPick={uploads.startUploads}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "remove" && (
        <ActionSheet
          title={t("projects.files.remove")}
          onClose={() => setOpenSheet(null)}
          actions={task.files.map(media => ({
            label: media.fileName,
            icon: "trash-can-outline",
            tone: "red",
            onPress: () => confirmRemoval(media)
          }))}
        />
      )}
    </Section>
  );
}
