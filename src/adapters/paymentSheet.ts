export interface PaymentSheet {
  /** Resolves when the sheet closes. The payment's result always comes from the server. */
  openSheet(sheetUrl: string): Promise<void>;
  closeSheet(): void;
}
