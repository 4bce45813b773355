import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  Text,
  ValueRow
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useCostFormatter } from "../../products/useCostFormatter";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { BILL_ICON_STYLE, useBillWording } from "../billDisplay";
import { useBillQuery, useRemoveBill, type Bill } from "../queries";

function CostCard({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useWorkspace();
  const { formatQuantity } = useQuantityFormatters();
  const formatCost = useCostFormatter();
  const { unitCost, batchCost, netPrice, stockUnit } = bill;
  return (
    <Card>
      {unitCost && (
        <Row gap="md">
          <Column isFlexible>
            <Text variant="secondary">
              {t("billsOfMaterials.costOf", { quantity: formatQuantity(1, stockUnit) })}
            </Text>
            <Text variant="amount">{formatCost(unitCost)}</Text>
          </Column>
          <ProductPicture product={bill} size={52} />
        </Row>
      )}
      <Column gap="sm">
        <ValueRow
          label={t("billsOfMaterials.yield")}
          value={formatQuantity(bill.yieldQty, stockUnit)}
        />
        {batchCost && !new Big(bill.yieldQty).eq(1) && (
          <ValueRow label={t("billsOfMaterials.batchCost")} value={formatCost(batchCost)} />
        )}
        {unitCost && new Big(netPrice).gt(0) && (
          <>
            <ValueRow label={t("products.priceWithoutTax")} value={formatCost(netPrice)} />
            <ValueRow
              label={t("billsOfMaterials.margin")}
              value={formatPercent(new Big(netPrice).minus(unitCost).div(netPrice).round(3))}
            />
          </>
        )}
        <Text variant="secondary">
          {t(
            bill.tracksInventory
              ? "billsOfMaterials.stockedHint"
              : "billsOfMaterials.madeToOrderHint"
          )}
        </Text>
      </Column>
    </Card>
  );
}

function ComponentRow({ component }: { component: Bill["components"][number] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatQuantity } = useQuantityFormatters();
  const formatCost = useCostFormatter();
  const { productId, hasBill, tracksInventory, cost } = component;
  const untrackedNote = t(hasBill ? "billsOfMaterials.madeToOrder" : "billsOfMaterials.notCosted");
  return (
    <ListRow
      title={component.name}
      subtitle={joinDetails([
        formatQuantity(component.qty, component.unit),
        !tracksInventory && untrackedNote
      ])}
      leading={<ProductPicture product={component} />}
      trailing={cost && <Text>{formatCost(cost)}</Text>}
      onPress={() => navigation.push(hasBill ? "BillOfMaterials" : "ProductDetail", { productId })}
    />
  );
}

function BillView({ bill, onRefresh }: { bill: Bill; onRefresh(): unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const wording = useBillWording();
  const runConfirmed = useConfirmedAction();
  const { productId, name } = bill;
  const removeBill = useRemoveBill(productId);

  function confirmRemoval(): void {
    void runConfirmed({
      title: t(`${wording}.removeTitle`, { name }),
      message: t("billsOfMaterials.removeMessage"),
      confirmLabel: t(`${wording}.remove`),
      run: () => removeBill.mutateAsync().then(goBack)
    });
  }

  return (
    <Screen
      title={name}
      subtitle={t(`${wording}.title`)}
      isGrouped
      actions={
        <IconButton
          icon="pencil-outline"
          label={t(`${wording}.edit`)}
          requiresConnection
          onPress={() => navigation.push("EditBillOfMaterials", { productId })}
        />
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <CostCard bill={bill} />
        <Section title={t(`${wording}.components`)}>
          <RowGroup>
            {bill.components.map(component => (
              <ComponentRow key={component.productId} component={component} />
            ))}
          </RowGroup>
        </Section>
        {bill.note !== "" && (
          <Section title={t("billsOfMaterials.note")}>
            <Card>
              <Text>{bill.note}</Text>
            </Card>
          </Section>
        )}
        <Button
          label={t(`${wording}.remove`)}
          variant="danger"
          requiresConnection
          onPress={confirmRemoval}
        />
      </ScrollContent>
      {bill.tracksInventory && (
        <ScreenFooter>
          <Button
            label={t("billsOfMaterials.workOrders.add")}
            requiresConnection
            onPress={() => navigation.navigate("NewWorkOrder", { productId })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function BillScreen({ navigation, route }: ScreenProps<"BillOfMaterials">): ReactElement {
  const { t } = useTranslation();
  const wording = useBillWording();
  const query = useBillQuery(route.params.productId);
  const title = t(`${wording}.title`);
  return (
    <QueryScreen title={title} query={query}>
      {({ bill }) =>
        bill ? (
          <BillView bill={bill} onRefresh={query.refetch} />
        ) : (
          <Screen title={title}>
            <EmptyState
              {...BILL_ICON_STYLE}
              title={t(`${wording}.missingTitle`)}
              message={t(`${wording}.emptyMessage`)}
              action={{
                label: t(`${wording}.add`),
                requiresConnection: true,
                onPress: () => navigation.push("EditBillOfMaterials", route.params)
              }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
