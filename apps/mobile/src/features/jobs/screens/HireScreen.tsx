import { hireInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  useSchemaForm
} from "../../../components/form";
import {
  AccessDeniedState,
  Banner,
  Card,
  Screen,
  Section,
  useFeedback
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useAppRuntime } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { IdentityCard } from "../../team/components/IdentityCard";
import { MemberAccessFields } from "../../team/components/MemberAccessForm";
import { useRolesQuery, type Role } from "../../team/queries";
import {
  useHire,
  useReceivedApplicationQuery,
  type ReceivedApplication
} from "../recruitmentQueries";

function HireForm({
  application,
  roles
}: {
  application: ReceivedApplication;
  roles: Role[];
}): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { business, member, location, hasPermission, toCalendarDay } = useWorkspace();
  const hire = useHire(application.id);
  const form = useSchemaForm(hireInputSchema, {
    locationIds: member.hasAllLocations ? null : [location.id],
    rate: null,
    effectiveDate: toCalendarDay(useAppRuntime().clock.getNow())
  });
  const { applicant } = application;
  return (
    <FormScreen
      title={t("jobs.actions.hired")}
      subtitle={application.vacancyTitle}
      form={form}
      submitLabel={t("jobs.hire.submit")}
      onSubmit={async input => {
        await hire.mutateAsync(input);
        showToast(t("team.invite.sent", { name: applicant.name }));
        goBack();
      }}
    >
      <IdentityCard {...applicant} />
      <Section title={t("jobs.pay.title")}>
        {hasPermission("payroll.manage") && member.hasAllLocations ? (
          <Card>
            <FormDecimalField
              control={form.control}
              name="rate"
              label={t("jobs.hire.rate")}
              hint={t("jobs.hire.rateHint")}
              suffix={business.currency}
              isOptional
            />
            <FormDateField
              control={form.control}
              name="effectiveDate"
              label={t("jobs.hire.effectiveDate")}
            />
          </Card>
        ) : (
          <Banner
            tone="blue"
            icon="information-outline"
            message={t(
              business.activeModules.includes("payroll")
                ? "jobs.hire.rateNeedsAccess"
                : "jobs.hire.rateNeedsModule"
            )}
          />
        )}
      </Section>
      <FormProvider {...form}>
        <MemberAccessFields roles={roles} />
      </FormProvider>
    </FormScreen>
  );
}

export function HireScreen({ route }: ScreenProps<"Hire">): ReactElement {
  const title = useTranslation().t("jobs.actions.hired");
  const applicationQuery = useReceivedApplicationQuery(route.params.applicationId);
  const rolesQuery = useRolesQuery();
  if (!useWorkspace().hasPermission("team.manage"))
    return (
      <Screen title={title}>
        <AccessDeniedState />
      </Screen>
    );
  return (
    <QueryScreen title={title} query={applicationQuery}>
      {application => (
        <QueryScreen title={title} query={rolesQuery}>
          {roles => <HireForm application={application} roles={roles} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
