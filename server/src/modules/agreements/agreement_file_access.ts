export async function canReadAgreementFile(): Promise<boolean> {
  return false;
}
