import { amountSchema, toAmountString } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, FormScreen, useSchemaForm } from "../../../components/form";
import { Card, Column, IconTile, Text } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { useWorkspace } from "../../business/workspace";
import { useRegisterStore } from "../registerStore";
import { useOfflineMessage } from "../useOfflineMessage";

const formSchema = z.object({ openFloat: amountSchema });

export function OpenShiftForm(): ReactElement {
  const { t } = useTranslation();
  const { api, runtime } = useAccount();
  const { business, businessId, location } = useWorkspace();
  const register = useRegisterStore();
  const form = useSchemaForm(formSchema, { openFloat: "0" });

  async function openShift({ openFloat }: z.infer<typeof formSchema>): Promise<void> {
    const shift = {
      id: runtime.services.device.generateId(),
      locationId: location.id,
      openFloat: toAmountString(openFloat, business.currency),
      openedAt: runtime.clock.getNow().toISOString()
    };
    register.setState({ shift });
    // A failure loses nothing: the shift also travels with each of its sales.
    api
      .post("/businesses/{businessId}/shifts", { path: { businessId }, body: shift })
      .catch(() => undefined);
  }

  return (
    <FormScreen
      title={t("pos.title")}
      subtitle={location.name}
      offlineMessage={useOfflineMessage()}
      form={form}
      submitLabel={t("pos.shift.open")}
      onSubmit={openShift}
      worksOffline
    >
      <Card>
        <Column align="center" gap="sm">
          <IconTile icon="cash-register" tone="green" size={88} isRound />
          <Text variant="screenTitle" role="heading">
            {t("pos.shift.title")}
          </Text>
          <Text color="textSecondary" align="center">
            {t("pos.shift.message")}
          </Text>
        </Column>
        <FormDecimalField
          control={form.control}
          name="openFloat"
          label={t("pos.shift.float")}
          suffix={business.currency}
        />
      </Card>
    </FormScreen>
  );
}
