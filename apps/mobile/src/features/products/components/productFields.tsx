import { MAX_PRODUCT_PHOTO_COUNT, type NewProductInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, IconButton, PickerField, Row, TextField } from "../../../components/ui";
import { size, spacing, typography } from "../../../styles/theme";
import { ContactPickerSheet } from "../../contacts/components/ContactPickerSheet";
import { PhotoListField, type Photo } from "../../media/components/PhotoListField";
import { ScanButton } from "../../scanner/components/ScanButton";
import type { Product } from "../queries";

interface ProductFieldProps {
  control: Control<NewProductInput>;
  product?: Product;
}

export function BarcodeField({ control }: ProductFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "barcode" });
  return (
    <Row gap="sm" align="flex-start">
      <Column isFlexible>
        <TextField
          ref={field.ref}
          label={t("products.barcode")}
          value={field.value ?? ""}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          autoCapitalize="none"
          autoCorrect={false}
          isOptional
        />
      </Column>
      <View style={styles.accessory}>
        <ScanButton onScan={field.onChange} />
      </View>
    </Row>
  );
}

export function SupplierField({ control, product }: ProductFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "preferredSupplierId" });
  const [supplierName, setSupplierName] = useState(product?.preferredSupplier?.name);
  const [isOpen, setIsOpen] = useState(false);
  const label = t("products.preferredSupplier");
  return (
    <Row gap="sm" align="flex-start">
      <Column isFlexible>
        <PickerField
          label={label}
          valueLabel={field.value ? supplierName : undefined}
          error={fieldState.error?.message}
          isOptional
          onPress={() => setIsOpen(true)}
        />
      </Column>
      {field.value && (
        <View style={styles.accessory}>
          <IconButton
            icon="close"
            label={t("products.removeSupplier")}
            onPress={() => field.onChange(null)}
          />
        </View>
      )}
      {isOpen && (
        <ContactPickerSheet
          kind="supplier"
          title={label}
          onClose={() => setIsOpen(false)}
          onSelect={({ id, name }) => {
            setSupplierName(name);
            field.onChange(id);
          }}
        />
      )}
    </Row>
  );
}

export function PhotosField({
  control,
  product,
  onUploadingChange
}: ProductFieldProps & { onUploadingChange(isUploading: boolean): void }): ReactElement {
  const { field } = useController({ control, name: "photoIds" });
  const [photos, setPhotos] = useState<Photo[]>(product?.photos ?? []);

  function changePhotos(nextPhotos: Photo[]): void {
    setPhotos(nextPhotos);
    field.onChange(nextPhotos.map(photo => photo.id));
  }

  return (
    <PhotoListField
      value={photos}
      maxCount={MAX_PRODUCT_PHOTO_COUNT}
      onChange={changePhotos}
      onUploadingChange={onUploadingChange}
    />
  );
}

const styles = StyleSheet.create({
  // Level with the field's box, below its label.
  accessory: {
    marginTop: typography.label.lineHeight + spacing.xs,
    height: size.button,
    justifyContent: "center"
  }
});
