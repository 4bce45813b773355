import { OPTIONAL_MODULES, getDefaultModules, type OptionalModule } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  IconTile,
  Screen,
  ScrollContent,
  Section,
  SwitchRow,
  Text,
  useFeedback,
  type IconName
} from "../../../components/ui";
import { useIsOnline } from "../../../services/appRuntime";
import type { Tone } from "../../../styles/theme";
import { useSetModuleActive } from "../settingsQueries";
import { useWorkspace } from "../workspace";

const MODULE_ICONS: Record<OptionalModule, { icon: IconName; tone: Tone }> = {
  pos: { icon: "cash-register", tone: "green" },
  inventory: { icon: "warehouse", tone: "orange" },
  sales: { icon: "file-document-outline", tone: "green" },
  purchases: { icon: "cart-outline", tone: "orange" },
  expenses: { icon: "wallet-outline", tone: "blue" },
  reports: { icon: "chart-box-outline", tone: "blue" },
  hr: { icon: "clock-outline", tone: "amber" },
  recruitment: { icon: "account-search-outline", tone: "amber" },
  marketplace: { icon: "storefront-outline", tone: "green" },
  crm: { icon: "filter-variant", tone: "violet" },
  campaigns: { icon: "bullhorn-outline", tone: "violet" },
  projects: { icon: "clipboard-check-outline", tone: "blue" },
  calendar: { icon: "calendar-month-outline", tone: "amber" },
  forms: { icon: "form-select", tone: "violet" },
  website: { icon: "web", tone: "violet" },
  integrations: { icon: "connection", tone: "blue" },
  payroll: { icon: "cash-multiple", tone: "amber" },
  openOrders: { icon: "silverware-fork-knife", tone: "green" },
  bookings: { icon: "bed-outline", tone: "violet" },
  billsOfMaterials: { icon: "sitemap-outline", tone: "orange" },
  deliveryRuns: { icon: "truck-fast-outline", tone: "orange" },
  progressBilling: { icon: "progress-check", tone: "blue" },
  attendanceRegisters: { icon: "clipboard-check-outline", tone: "amber" }
};

function ModuleSwitch({ module }: { module: OptionalModule }): ReactElement {
  const { t } = useTranslation();
  const { business } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useSetModuleActive(module);
  return (
    <SwitchRow
      label={t(`business.modules.names.${module}`)}
      hint={t(`business.modules.hints.${module}`)}
      leading={<IconTile {...MODULE_ICONS[module]} />}
      value={isPending ? variables : business.activeModules.includes(module)}
      isDisabled={isPending || !isOnline}
      onChange={isActive => mutate(isActive, { onError: showErrorToast })}
    />
  );
}

export function ModulesScreen(): ReactElement {
  const { t } = useTranslation();
  const { business } = useWorkspace();
  const defaultModules = getDefaultModules(business.industry);
  const groups = [
    {
      title: t("business.modules.suggested", {
        industry: t(`business.industries.${business.industry}`)
      }),
      modules: OPTIONAL_MODULES.filter(module => defaultModules.includes(module))
    },
    {
      title: t("business.modules.more"),
      modules: OPTIONAL_MODULES.filter(module => !defaultModules.includes(module))
    }
  ].filter(group => group.modules.length > 0);
  return (
    <Screen title={t("business.modules.title")} subtitle={business.name} isGrouped>
      <ScrollContent>
        {groups.map(({ title, modules }) => (
          <Section key={title} title={title}>
            <Card>
              {modules.map(module => (
                <ModuleSwitch key={module} module={module} />
              ))}
            </Card>
          </Section>
        ))}
        <Text variant="secondary" align="center">
          {t("business.modules.explanation")}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
