import { libraryFileInputSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Button, Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import type { Schemas } from "../../../services/api/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { AttachmentSourceSheet } from "../../media/components/AttachmentSourceSheet";
import { MediaGrid } from "../../media/components/MediaGrid";
import { UploadList } from "../../media/components/UploadList";
import { useUploads } from "../../media/useUploads";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { FormProjectField } from "../components/FormProjectField";
import {
  useLibraryFileQuery,
  useSaveLibraryFile,
  useRemoveLibraryFile,
  type LibraryFile
} from "../libraryQueries";
import { useProjectQuery } from "../queries";

interface LibraryFileFormProps {
  fileId: string;
  file?: LibraryFile;
  project: Pick<LibraryFile, "projectId" | "projectName">;
}

function LibraryFileForm({ fileId, file, project }: LibraryFileFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const runConfirmed = useConfirmedAction();
  const saveFile = useSaveLibraryFile(fileId);
  const removeFile = useRemoveLibraryFile(fileId);
  const [uploadedMedia, setUploadedMedia] = useState<Schemas["Media"]>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(libraryFileInputSchema, {
    title: file?.title ?? "",
    notes: file?.notes ?? "",
    projectId: project.projectId,
    mediaId: file?.media.id
  });
  const uploads = useUploads({
    onUploadingChange: setIsUploading,
    onUploaded(upload) {
      setUploadedMedia(upload);
      form.setValue("mediaId", upload.id, { shouldDirty: true });
      if (form.getValues("title") === "")
        form.setValue("title", upload.fileName.replace(/\.\w+$/, ""));
    }
  });
  const media = uploadedMedia ?? file?.media;

  function confirmRemoval(name: string): Promise<void> {
    return runConfirmed({
      title: t("projects.deleteTitle", { name }),
      message: t("projects.cannotBeUndone"),
      confirmLabel: t("projects.delete"),
      run: () => removeFile.mutateAsync().then(goBack)
    });
  }

  return (
    <FormScreen
      title={file?.title ?? t("projects.library.add")}
      form={form}
      submitLabel={t("common.save")}
      isSubmitDisabled={isUploading || !media}
      onSubmit={values => saveFile.mutateAsync(values).then(goBack)}
    >
      <Card>
        {media && <MediaGrid items={[media]} />}
        <UploadList {...uploads} />
        <Button
          label={t(media ? "projects.library.replace" : "projects.library.choose")}
          icon="paperclip"
          variant="tonal"
          isDisabled={isUploading}
          requiresConnection
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      <Card>
        <FormTextField control={form.control} name="title" label={t("projects.fields.title")} />
        <FormTextField
          control={form.control}
          name="notes"
          label={t("projects.fields.notes")}
          hint={t("projects.hints.notes")}
          multiline
          isOptional
        />
        <FormProjectField
          initialName={project.projectName}
          onChange={projectId => form.setValue("projectId", projectId, { shouldDirty: true })}
        />
      </Card>
      {file && (
        <Button
          label={t("projects.library.delete")}
          variant="danger"
          requiresConnection
          onPress={() => confirmRemoval(file.title)}
        />
      )}
      {isPickerOpen && (
        <AttachmentSourceSheet
          maxCount={1}
          allowsDocuments
          onPick={uploads.startUploads}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}

function NewProjectFileForm({
  fileId,
  projectId
}: {
  fileId: string;
  projectId: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("projects.library.add")} query={useProjectQuery(projectId)}>
      {({ name }) => <LibraryFileForm fileId={fileId} project={{ projectId, projectName: name }} />}
    </QueryScreen>
  );
}

export function NewLibraryFileScreen({ route }: ScreenProps<"NewLibraryFile">): ReactElement {
  const fileId = useGeneratedId();
  const projectId = route.params?.projectId;
  return projectId ? (
    <NewProjectFileForm fileId={fileId} projectId={projectId} />
  ) : (
    <LibraryFileForm fileId={fileId} project={{ projectId: null, projectName: null }} />
  );
}

export function LibraryFileScreen({ route }: ScreenProps<"LibraryFile">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t("projects.library.title")}
      query={useLibraryFileQuery(route.params.fileId)}
    >
      {file => <LibraryFileForm fileId={file.id} file={file} project={file} />}
    </QueryScreen>
  );
}
