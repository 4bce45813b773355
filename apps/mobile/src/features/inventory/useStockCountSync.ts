export function useStockCountSync(): void {}
