import { groupDetailsInputSchema, type GroupDetailsInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Card, type ScreenProps } from "../../../components/ui";
import { AvatarPicker } from "../../media/components/AvatarPicker";
import type { Conversation } from "../types";

interface GroupFormProps extends Pick<ScreenProps, "title" | "subtitle"> {
  group?: Conversation;
  submitLabel: string;
  onSubmit(details: GroupDetailsInput): Promise<unknown>;
}

export function GroupForm({ group, ...screenProps }: GroupFormProps): ReactElement {
  const { t } = useTranslation();
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(groupDetailsInputSchema, {
    title: group?.title ?? "",
    pictureMediaId: group?.pictureMediaId ?? null
  });
  const title = useWatch({ control: form.control, name: "title" });

  return (
    <FormScreen {...screenProps} form={form} isSubmitDisabled={isUploading}>
      <Card>
        <AvatarPicker
          name={title}
          initialUrl={group?.pictureUrl ?? null}
          onChange={mediaId => form.setValue("pictureMediaId", mediaId, { shouldDirty: true })}
          onUploadingChange={setIsUploading}
        />
        <FormTextField control={form.control} name="title" label={t("chat.group.name")} />
      </Card>
    </FormScreen>
  );
}
