import type { ReactElement } from "react";
import { Banner } from "../../../components/ui";
import type { ScanResult } from "../useScanResult";

export function ScanResultBanner({ result }: { result: ScanResult }): ReactElement {
  return (
    <Banner message={result.message} {...(result.isAccepted && { tone: "green", icon: "check" })} />
  );
}
