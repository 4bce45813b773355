import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Button, Gutter, IconButton, Sheet } from "../../../components/ui";
import { useServices } from "../../../services/appRuntime";
import { BarcodeScannerView } from "./BarcodeScannerView";

/** Opens the camera in a sheet for one scan. It belongs beside a field that accepts a typed code. */
export function ScanButton({ onScan }: { onScan(code: string): void }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function acceptCode(code: string): void {
    haptics.playFeedback("success");
    setIsOpen(false);
    onScan(code);
  }

  return (
    <>
      <IconButton icon="barcode-scan" tone="green" label={t("scanner.scan")} onPress={openSheet} />
      {isOpen && (
        <Sheet title={t("scanner.scan")} onClose={() => setIsOpen(false)}>
          <Gutter>
            <BarcodeScannerView onScan={acceptCode} />
            <Button
              label={t("scanner.typeInstead")}
              variant="plain"
              onPress={() => setIsOpen(false)}
            />
          </Gutter>
        </Sheet>
      )}
    </>
  );
}
