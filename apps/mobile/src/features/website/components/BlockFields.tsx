import type { PageBlock, SitePageInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormSelect, FormTextField } from "../../../components/form";
import { Text } from "../../../components/ui";
import { PhotoListField } from "../../media/components/PhotoListField";
import { useWebsite, type SitePage } from "../queries";
import { ProductGridField } from "./ProductGridField";

interface BlockFieldsProps {
  control: Control<SitePageInput>;
  index: number;
  type: PageBlock["type"];
  savedPage: Pick<SitePage, "pictures" | "products">;
}

function ImageFields({ control, index, savedPage }: BlockFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `blocks.${index}.mediaId` });
  const [photos, setPhotos] = useState(
    savedPage.pictures.filter(picture => picture.id === field.value).slice(0, 1)
  );
  const [isUploading, setIsUploading] = useState(false);
  return (
    <>
      <PhotoListField
        value={photos}
        maxCount={1}
        onUploadingChange={setIsUploading}
        onChange={nextPhotos => {
          setPhotos(nextPhotos);
          field.onChange(nextPhotos[0]?.id ?? "");
        }}
      />
      {fieldState.error && (
        <Text variant="secondary" color="danger" role="alert">
          {t(isUploading ? "website.waitForPhoto" : "website.needsPhoto")}
        </Text>
      )}
      <FormTextField
        control={control}
        name={`blocks.${index}.altText`}
        label={t("website.altText")}
        hint={t("website.altTextHint")}
        isOptional
      />
    </>
  );
}

export function BlockFields(props: BlockFieldsProps): ReactElement {
  const { t } = useTranslation();
  const forms = useWebsite().data?.forms ?? [];
  const { control, index, type, savedPage } = props;
  switch (type) {
    case "image":
      return <ImageFields {...props} />;
    case "productGrid":
      return (
        <ProductGridField control={control} index={index} savedProducts={savedPage.products} />
      );
    case "form":
      return (
        <FormSelect
          control={control}
          name={`blocks.${index}.formId`}
          label={t("website.whichForm")}
          hint={forms.length === 0 ? t("website.noForms") : undefined}
          options={forms.map(form => ({ value: form.id, label: form.title }))}
        />
      );
    default:
      return (
        <FormTextField
          control={control}
          name={`blocks.${index}.text`}
          label={t(`website.blockLabels.${type}`)}
          multiline={type === "text"}
        />
      );
  }
}
