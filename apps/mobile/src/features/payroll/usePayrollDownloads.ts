import type { DateRange } from "@tradehall/shared";
import { useFeedback } from "../../components/ui";
import { useWorkspace } from "../business/workspace";
import { useDocumentDownload } from "../media/useDocumentDownload";

type Run = DateRange & { id: string };

interface PayrollDownloads {
  openCsv(run: Run): void;
  openPayslip(run: Run, membershipId: string): void;
}

export function usePayrollDownloads(): PayrollDownloads {
  const { businessId } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const download = useDocumentDownload();

  function openFile(path: string, fileName: string, mimeType: string): void {
    const url = `/businesses/${businessId}/payroll-runs/${path}`;
    download.mutate({ url, fileName, mimeType }, { onError: showErrorToast });
  }

  return {
    openCsv: run => openFile(`${run.id}/csv`, `Payroll-${run.endDate}.csv`, "text/csv"),
    openPayslip: (run, membershipId) =>
      openFile(
        `${run.id}/payslips/${membershipId}`,
        `Payslip-${run.endDate}.pdf`,
        "application/pdf"
      )
  };
}
