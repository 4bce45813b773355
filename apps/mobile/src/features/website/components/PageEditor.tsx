import {
  MAX_PAGE_BLOCK_COUNT,
  sitePageInputSchema,
  suggestSlug,
  type SitePageInput
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { ActionSheet, Button, Card, ReorderableCard, TextField } from "../../../components/ui";
import { BLOCK_TYPES } from "../blockTypes";
import { useSavePage, type SitePage } from "../queries";
import { BlockFields } from "./BlockFields";

interface PageEditorProps {
  title: string;
  page: SitePageInput & Pick<SitePage, "id" | "pictures" | "products">;
  onSaved(): void;
}

export function PageEditor({ title, page, onSaved }: PageEditorProps): ReactElement {
  const { t } = useTranslation();
  const savePage = useSavePage(page.id);
  const form = useSchemaForm(sitePageInputSchema, page);
  const { control } = form;
  const titleControl = useController({ control, name: "title" });
  const { fields: blocks, append, move, remove } = useFieldArray({ control, name: "blocks" });
  const [isAdding, setIsAdding] = useState(false);
  const hasForm = blocks.some(block => block.type === "form");

  /** A new page's address follows its title until the user edits the address. */
  function changeTitle(nextTitle: string): void {
    if (!page.slug && form.getValues("slug") === suggestSlug(titleControl.field.value))
      form.setValue("slug", suggestSlug(nextTitle));
    titleControl.field.onChange(nextTitle);
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("website.saveDraft")}
      onSubmit={values => savePage.mutateAsync(values).then(onSaved)}
    >
      <Card>
        <TextField
          label={t("website.pageTitle")}
          value={titleControl.field.value}
          onChangeText={changeTitle}
          error={titleControl.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="slug"
          label={t("website.pageSlug")}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="description"
          label={t("website.description")}
          hint={t("website.descriptionHint")}
          isOptional
        />
      </Card>
      {blocks.map(({ id, type }, index) => (
        <ReorderableCard
          key={id}
          title={t(`website.blocks.${type}`)}
          icon={BLOCK_TYPES[type].icon}
          index={index}
          itemCount={blocks.length}
          onMove={move}
          onRemove={remove}
        >
          <BlockFields control={control} index={index} type={type} savedPage={page} />
        </ReorderableCard>
      ))}
      {blocks.length < MAX_PAGE_BLOCK_COUNT && (
        <Button
          label={t("website.addBlock")}
          icon="plus"
          variant="tonal"
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <ActionSheet
          title={t("website.addBlock")}
          onClose={() => setIsAdding(false)}
          actions={Object.values(BLOCK_TYPES).map(
            ({ icon, blankBlock }) =>
              !(hasForm && blankBlock.type === "form") && {
                label: t(`website.blocks.${blankBlock.type}`),
                icon,
                tone: "violet",
                onPress: () => append(blankBlock)
              }
          )}
        />
      )}
    </FormScreen>
  );
}
