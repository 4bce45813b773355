import { profileInputSchema } from "@tradehall/shared";
import { useState, type ReactElement, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Card, type ScreenProps } from "../../../components/ui";
import { AvatarPicker } from "../../media/components/AvatarPicker";
import { useUpdateProfile, type CurrentUser } from "../queries";

interface ProfileFormProps extends Pick<ScreenProps, "title" | "kind" | "actions"> {
  user: CurrentUser;
  introduction?: ReactNode;
  submitLabel: string;
  onSaved?(): void;
}

export function ProfileForm({
  user,
  introduction,
  onSaved,
  ...screenProps
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(profileInputSchema, {
    name: user.name,
    headline: user.headline,
    avatarMediaId: user.avatarMediaId
  });
  const { control } = form;
  const name = useWatch({ control, name: "name" });

  return (
    <FormScreen
      {...screenProps}
      form={form}
      isSubmitDisabled={isUploading}
      onSubmit={values => updateProfile.mutateAsync(values).then(onSaved)}
    >
      {introduction}
      <Card>
        <AvatarPicker
          name={name}
          initialUrl={user.avatarUrl}
          onChange={mediaId => form.setValue("avatarMediaId", mediaId, { shouldDirty: true })}
          onUploadingChange={setIsUploading}
        />
        <FormTextField
          control={control}
          name="name"
          label={t("profile.name")}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="headline"
          label={t("profile.headline")}
          placeholder={t("profile.headlinePlaceholder")}
          isOptional
        />
      </Card>
    </FormScreen>
  );
}
