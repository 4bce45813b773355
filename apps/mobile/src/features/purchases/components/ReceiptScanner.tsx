import { useState, type ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, Card, TextField } from "../../../components/ui";
import { BarcodeScannerView } from "../../scanner/components/BarcodeScannerView";
import { ScanResultBanner } from "../../scanner/components/ScanResultBanner";
import type { ReceiptFormValues } from "../receiptForm";
import { useReceiptScanning } from "../useReceiptScanning";

interface ReceiptScannerProps {
  form: UseFormReturn<ReceiptFormValues>;
  locationId: string;
}

function ScanCard({ form, locationId }: ReceiptScannerProps): ReactElement {
  const { t } = useTranslation();
  const { receiveCode, lastResult } = useReceiptScanning(form, locationId);
  const [typedCode, setTypedCode] = useState("");

  // A Bluetooth scanner types the code and presses Enter.
  function submitCode(code: string): void {
    if (code.trim()) receiveCode(code.trim());
    setTypedCode("");
  }

  return (
    <Card>
      <BarcodeScannerView onScan={receiveCode} />
      {lastResult && <ScanResultBanner result={lastResult} />}
      <TextField
        label={t("purchases.receipt.code")}
        hint={t("purchases.receipt.codeHint")}
        value={typedCode}
        onChangeText={setTypedCode}
        onSubmitEditing={event => submitCode(event.nativeEvent.text)}
        submitBehavior="submit"
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
}

/** A button that turns into the camera, with a field for typed codes. */
export function ReceiptScanner(props: ReceiptScannerProps): ReactElement {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  if (isScanning) return <ScanCard {...props} />;
  return (
    <Button
      label={t("purchases.receipt.scan")}
      icon="barcode-scan"
      variant="tonal"
      onPress={() => setIsScanning(true)}
    />
  );
}
