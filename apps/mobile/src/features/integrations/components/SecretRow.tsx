import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, IconButton, Row, Text, useFeedback } from "../../../components/ui";
import { useServices } from "../../../services/appRuntime";

/** A long value that the user pastes into other software. */
export function SecretRow({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showToast } = useFeedback();
  return (
    <Row gap="md">
      <Column isFlexible>
        <Text variant="label">{label}</Text>
        <Text numberOfLines={1}>{value}</Text>
      </Column>
      <IconButton
        icon="content-copy"
        tone="green"
        label={t("integrations.copy", { label })}
        onPress={() => clipboard.copyText(value).then(() => showToast(t("integrations.copied")))}
      />
    </Row>
  );
}
