import { CONTACT_KINDS, IMPORT_FIELDS, type ImportField, type ImportKind } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Card,
  Chips,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  ScrollContent,
  Section,
  SelectField
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import type { ImportSettings, UploadedImport } from "../queries";

const NO_COLUMN = -1;

interface MappingFormProps {
  kind: ImportKind;
  upload: UploadedImport;
  settings: ImportSettings;
  onChange(settings: ImportSettings): void;
  onChooseAnother(): void;
}

export function MappingForm({
  kind,
  upload,
  settings,
  onChange,
  onChooseAnother
}: MappingFormProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const options = [
    { value: NO_COLUMN, label: t("imports.notImported") },
    ...upload.columns.map(({ header, example }, index) => ({
      value: index,
      label: header || t("imports.unnamedColumn", { number: index + 1 }),
      description: example
    }))
  ];
  // The matched fields come first, in an order that stays fixed while the user corrects them.
  const fields: ImportField[] = [...IMPORT_FIELDS[kind]].sort(
    (a, b) => Number(b in upload.mapping) - Number(a in upload.mapping)
  );

  function renderField(field: ImportField): ReactElement {
    const columnIndex = settings.mapping[field] ?? NO_COLUMN;
    const example = upload.columns[columnIndex]?.example;
    return (
      <SelectField
        key={field}
        label={t(`imports.fields.${field}`)}
        hint={example && t("imports.example", { example })}
        options={options}
        value={columnIndex}
        onChange={index =>
          onChange({
            ...settings,
            mapping: { ...settings.mapping, [field]: index === NO_COLUMN ? undefined : index }
          })
        }
      />
    );
  }

  return (
    <ScrollContent>
      <RowGroup>
        <ListRow
          title={upload.fileName}
          subtitle={t("imports.rowCount", { count: upload.rowCount })}
          leading={<IconTile icon="file-table-outline" tone="green" />}
          trailing={
            <IconButton icon="close" label={t("imports.chooseAnother")} onPress={onChooseAnother} />
          }
        />
      </RowGroup>
      {kind === "products" ? (
        <Banner
          tone="blue"
          icon="information-outline"
          message={t("imports.stockNote", { location: location.name })}
        />
      ) : (
        <Section title={t("imports.contactKind")}>
          <Chips
            layout="inline"
            isOnGroupedBackground
            value={settings.contactKind}
            onChange={contactKind => onChange({ ...settings, contactKind })}
            options={CONTACT_KINDS.map(value => ({
              value,
              label: t(`imports.contactKinds.${value}`)
            }))}
          />
        </Section>
      )}
      <Section title={t("imports.matchSection")}>
        <Card>{fields.map(renderField)}</Card>
      </Section>
    </ScrollContent>
  );
}
