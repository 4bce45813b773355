import { toAmountString } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, FormScreen, useSchemaForm } from "../../../components/form";
import { Card, Chips, Column, IconTile, Section, Text } from "../../../components/ui";
import { useAccount } from "../../../services/account";
import { getOpenLocations, useSelectWorkspace, useWorkspace } from "../../business/workspace";
import { createPayableSchema } from "../amountInput";
import { useRegisterStore } from "../registerStore";
import { useOfflineMessage } from "../useOfflineMessage";

export function OpenShiftForm(): ReactElement {
  const { t } = useTranslation();
  const { api, runtime } = useAccount();
  const { business, businessId, location, member } = useWorkspace();
  const locations = getOpenLocations(member);
  const selectWorkspace = useSelectWorkspace();
  const register = useRegisterStore();
  const form = useSchemaForm(z.object({ openFloat: createPayableSchema(business.currency) }), {
    openFloat: "0"
  });

  async function openShift({ openFloat }: { openFloat: string }): Promise<void> {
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
        {locations.length > 1 && (
          <Section title={t("pos.shift.location")}>
            <Chips
              layout="inline"
              value={location.id}
              onChange={locationId => selectWorkspace({ businessId, locationId })}
              options={locations.map(({ id, name }) => ({ value: id, label: name }))}
            />
          </Section>
        )}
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
