import { LEAD_STAGES, type LeadStage } from "@tradehall/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionSheet, useFeedback } from "../../components/ui";
import { LostReasonSheet } from "./components/LostReasonSheet";
import { STAGE_STYLES } from "./crmDisplay";
import { useMoveLead, type Lead } from "./queries";

interface StageChange {
  openStageMenu(lead: Lead): void;
  /** Asks for a reason first if `stage` is lost. */
  changeStage(lead: Lead, stage: LeadStage): void;
  /** The screen renders this. */
  sheet: ReactNode;
}

export function useStageChange(): StageChange {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useFeedback();
  const { mutateAsync } = useMoveLead();
  const [menuLead, setMenuLead] = useState<Lead | null>(null);
  const [lostLead, setLostLead] = useState<Lead | null>(null);

  async function saveStage(lead: Lead, stage: LeadStage, lostReason = ""): Promise<void> {
    await mutateAsync({ leadId: lead.id, stage, lostReason });
    showToast(t("crm.movedTo", { stage: t(`crm.stages.${stage}`) }));
  }

  function changeStage(lead: Lead, stage: LeadStage): void {
    if (stage === lead.stage) return;
    if (stage === "lost") setLostLead(lead);
    else saveStage(lead, stage).catch(showErrorToast);
  }

  const sheet = (
    <>
      {menuLead && (
        <ActionSheet
          title={t("crm.moveTo")}
          onClose={() => setMenuLead(null)}
          actions={LEAD_STAGES.filter(stage => stage !== menuLead.stage).map(stage => ({
            ...STAGE_STYLES[stage],
            label: t(`crm.stages.${stage}`),
            requiresConnection: true,
            onPress: () => changeStage(menuLead, stage)
          }))}
        />
      )}
      {lostLead && (
        <LostReasonSheet
          onSubmit={reason => saveStage(lostLead, "lost", reason)}
          onClose={() => setLostLead(null)}
        />
      )}
    </>
  );
  return { openStageMenu: setMenuLead, changeStage, sheet };
}
