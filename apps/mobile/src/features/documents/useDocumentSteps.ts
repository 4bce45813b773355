import {
  getUnconvertedQty,
  isActiveStatus,
  isPayableKind,
  NEXT_DOCUMENT_KINDS,
  type DocumentKind
} from "@tradehall/shared";
import { useTranslation } from "react-i18next";
import { useFeedback, type IconName, type SheetAction } from "../../components/ui";
import { useGoBack, useStackNavigation } from "../../navigation/hooks";
import { useServices } from "../../services/appRuntime";
import { useWorkspace } from "../business/workspace";
import { useConfirmedAction } from "../settings/useConfirmedAction";
import { DOCUMENT_ICON_STYLES } from "./documentDisplay";
import {
  useDeleteDraft,
  useDocumentMutation,
  type DocumentDetail,
  type DocumentRequest
} from "./queries";
import { usePurchaseSteps } from "./usePurchaseSteps";

export interface DocumentStep {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface DocumentSteps {
  /** What comes next, most likely first. */
  steps: DocumentStep[];
  menuActions: SheetAction[];
  isPending: boolean;
}

export function useDocumentSteps(
  document: DocumentDetail,
  openRecurrence: () => void
): DocumentSteps {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const { device } = useServices();
  const { businessId, hasPermission, formatMoney } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const { mutate, mutateAsync, isPending } = useDocumentMutation();
  const deleteDraft = useDeleteDraft(document);
  const purchaseSteps = usePurchaseSteps(document);
  const { id: documentId, side, kind, status, contactId, locationId, lines } = document;
  if (!hasPermission(`${side}.manage`)) return { steps: [], menuActions: [], isPending };

  const url = `/businesses/{businessId}/documents/${side}/{documentId}` as const;
  const path = { businessId, documentId };
  const isActive = isActiveStatus(status);
  const isUnpaid = Number(document.openAmount) > 0;
  const hasCredit = isActive && Number(document.contactCredit) > 0;
  const hasRetention = lines.some(line => line.retentionProjectId);
  const isRepeatable = !document.isOpeningBalance && !hasRetention;
  const nextKind =
    isActive && !hasRetention && lines.some(line => getUnconvertedQty(document, line).gt(0))
      ? NEXT_DOCUMENT_KINDS[kind]
      : undefined;
  const paymentParams = { side, contactId, locationId, itemId: documentId };

  function runRequest(request: DocumentRequest): void {
    mutate(request, {
      onError: showErrorToast,
      onSuccess({ id }) {
        if (id !== documentId) navigation.push("Document", { side, documentId: id });
      }
    });
  }

  function buildFormStep(label: string, icon: IconName, newKind: DocumentKind): DocumentStep {
    return {
      label,
      icon,
      onPress: () => navigation.push("NewDocument", { side, kind: newKind, originalId: documentId })
    };
  }

  const steps: (DocumentStep | false | undefined)[] = [
    status === "draft" && {
      label: t(`documents.kinds.${kind}.issue`),
      icon: "check",
      onPress: () =>
        runRequest(api => api.post(`${url}/issue`, { path, body: { version: document.version } }))
    },
    status === "draft" && {
      label: t("documents.actions.edit"),
      icon: "pencil-outline",
      onPress: () => navigation.push("EditDocument", { side, documentId })
    },
    isUnpaid && {
      label: t("documents.payment.modes.money"),
      icon: "cash",
      onPress: () => navigation.push("RecordPayment", paymentParams)
    },
    isUnpaid &&
      hasCredit && {
        label: t("documents.payment.modes.credit"),
        icon: "wallet-outline",
        onPress: () => navigation.push("RecordPayment", { ...paymentParams, mode: "credit" })
      },
    ...purchaseSteps,
    (nextKind === "order" || nextKind === "invoice") && {
      label: t(`documents.actions.convert.${nextKind}`),
      icon: DOCUMENT_ICON_STYLES[nextKind].icon,
      onPress: () =>
        runRequest(api =>
          api.post(`${url}/convert`, { path, body: { id: device.generateId(), shouldIssue: true } })
        )
    },
    isActive &&
      kind === "order" &&
      !document.isClosed &&
      lines.some(line => Number(line.movedQty) < Number(line.qty)) && {
        label: t("documents.actions.deliver"),
        icon: "truck-outline",
        onPress: () => navigation.push("DeliverOrder", { documentId })
      }
  ];

  const menuActions: (SheetAction | false | undefined)[] = [
    kind === "quote" &&
      status === "sent" && {
        label: t("documents.actions.accept"),
        icon: "check",
        onPress: () => runRequest(api => api.post(`${url}/accept`, { path }))
      },
    nextKind &&
      buildFormStep(
        t(
          `documents.actions.continue.${nextKind as Exclude<DocumentKind, "quote" | "purchaseOrder">}`
        ),
        DOCUMENT_ICON_STYLES[nextKind].icon,
        nextKind
      ),
    document.isClosed
      ? {
          label: t("documents.close.reopen"),
          icon: "lock-open-outline",
          onPress: () =>
            runRequest(api => api.put(`${url}/closed`, { path, body: { isClosed: false } }))
        }
      : document.fulfilment === "partial" && {
          label: t("documents.close.action"),
          hint: t("documents.close.hint"),
          icon: "lock-check-outline",
          onPress: () =>
            runConfirmed({
              title: t("documents.close.title", { number: document.number }),
              message: t("documents.close.message"),
              confirmLabel: t("documents.close.confirmLabel"),
              isDestructive: false,
              run: () =>
                mutateAsync(api => api.put(`${url}/closed`, { path, body: { isClosed: true } }))
            })
        },
    hasCredit && {
      label: t("documents.payment.modes.refund"),
      hint: t("documents.payment.creditAvailable", { amount: formatMoney(document.contactCredit) }),
      icon: "cash-refund",
      onPress: () => navigation.push("RecordPayment", { ...paymentParams, mode: "refund" })
    },
    isActive &&
      kind === "invoice" &&
      isRepeatable && {
        label: t("documents.recurrence.title"),
        icon: "repeat",
        onPress: openRecurrence
      },
    isRepeatable && buildFormStep(t("documents.actions.duplicate"), "content-copy", kind),
    isPayableKind(kind) && {
      label: t("documents.statement.title"),
      icon: "format-list-text",
      onPress: () => navigation.push("Statement", { side, contactId })
    },
    status === "draft" && {
      label: t("documents.deleteDraft.confirmLabel"),
      icon: "trash-can-outline",
      tone: "red",
      onPress: () =>
        runConfirmed({
          title: t("documents.deleteDraft.title", { name: document.contactName }),
          message: t("documents.deleteDraft.message"),
          confirmLabel: t("documents.deleteDraft.confirmLabel"),
          run: () => deleteDraft.mutateAsync().then(goBack)
        })
    },
    isActive && {
      label: t("documents.cancel.action", { number: document.number }),
      icon: "cancel",
      tone: "red",
      onPress: () =>
        runConfirmed({
          title: t("documents.cancel.title", { number: document.number }),
          message: t("documents.cancel.message"),
          confirmLabel: t("documents.cancel.confirmLabel"),
          run: () => mutateAsync(api => api.post(`${url}/cancel`, { path }))
        })
    }
  ];

  return {
    steps: steps.filter(step => !!step),
    menuActions: menuActions.filter(action => !!action),
    isPending
  };
}
