export interface Widget {
  /** Shows the signed-out state and deletes the widget's data. */
  clearData(): Promise<void>;
}
