import {
  MAX_POST_LENGTH,
  MAX_POST_MEDIA_COUNT,
  MAX_STORY_LENGTH,
  postInputSchema,
  storyInputSchema,
  type PostInput
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FormChips, FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Avatar, Card, Column, FieldFrame, Icon, Row, Text } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useGeneratedId } from "../../../services/appRuntime";
import { spacing } from "../../../styles/theme";
import { useCurrentUserQuery } from "../../profile/queries";
import { useManagedBusinesses } from "../../social/businessQueries";
import type { Post } from "../queries";
import { AttachmentsField } from "./AttachmentsField";

const RULES_BY_KIND = {
  post: {
    schema: postInputSchema,
    maxLength: MAX_POST_LENGTH,
    maxMediaCount: MAX_POST_MEDIA_COUNT
  },
  story: { schema: storyInputSchema, maxLength: MAX_STORY_LENGTH, maxMediaCount: 1 }
};

interface PostFormProps {
  kind: "post" | "story";
  /** The post to edit. Its publisher cannot change. */
  post?: Post;
  initialBusinessId?: string;
  onSubmit(input: PostInput): Promise<unknown>;
}

export function PostForm({ kind, post, initialBusinessId, onSubmit }: PostFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { schema, maxLength, maxMediaCount } = RULES_BY_KIND[kind];
  const user = useCurrentUserQuery().data;
  const businesses = useManagedBusinesses();
  const [media, setMedia] = useState(post?.media ?? []);
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(schema, {
    id: useGeneratedId(),
    businessId: initialBusinessId ?? null,
    text: post?.text ?? "",
    mediaIds: media.map(({ id }) => id)
  });
  const { control } = form;
  const [text, businessId] = useWatch({ control, name: ["text", "businessId"] });
  const publishers = [
    { value: null, label: user?.name ?? "", avatarUrl: user?.avatarUrl },
    ...businesses.map(({ id, name, logoUrl }) => ({ value: id, label: name, avatarUrl: logoUrl }))
  ];
  const publisher = publishers.find(({ value }) => value === businessId);

  function changeMedia(items: typeof media): void {
    setMedia(items);
    form.setValue(
      "mediaIds",
      items.map(({ id }) => id),
      { shouldDirty: true }
    );
  }

  return (
    <FormScreen
      title={post ? t("feed.post.edit") : t(`feed.${kind}.new`)}
      form={form}
      submitLabel={post ? t("common.save") : t(`feed.${kind}.submit`)}
      isSubmitDisabled={isUploading || (text.trim() === "" && media.length === 0)}
      onSubmit={input => onSubmit(input).then(goBack)}
    >
      <Card>
        <Row gap="md">
          <Avatar name={publisher?.label ?? ""} url={publisher?.avatarUrl} size={44} />
          <Column isFlexible>
            <Text variant="rowTitle" numberOfLines={1}>
              {publisher?.label}
            </Text>
            <Row gap="xs">
              <Icon
                name={businessId ? "earth" : "account-multiple-outline"}
                size={16}
                color="textSecondary"
              />
              <Text variant="secondary">
                {t(
                  businessId ? "feed.composer.audiences.business" : "feed.composer.audiences.person"
                )}
              </Text>
            </Row>
          </Column>
        </Row>
        {!post && publishers.length > 1 && (
          <FieldFrame label={t("feed.composer.publisher")}>
            <FormChips control={control} name="businessId" options={publishers} />
          </FieldFrame>
        )}
        <FormTextField
          control={control}
          name="text"
          label={t("feed.composer.text")}
          placeholder={t(`feed.${kind}.placeholder`)}
          hint={t("feed.composer.characterCount", { length: text.length, limit: maxLength })}
          multiline
          style={styles.text}
        />
        <AttachmentsField
          value={media}
          maxCount={maxMediaCount}
          allowsDocuments={kind === "post"}
          onChange={changeMedia}
          onUploadingChange={setIsUploading}
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 140, maxHeight: 280, paddingVertical: spacing.md }
});
