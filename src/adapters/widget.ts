export interface WidgetRow {
  time: string;
  firstName: string;
  location: string;
  /** The handspan:// URL that a press opens. */
  url: string;
}

/** What the widget shows, as finished text. ios/Shared/WidgetTimeline.swift decodes it. */
export interface WidgetEntry {
  /** Epoch milliseconds. The entry shows until the next one starts. */
  startsAt: number;
  heading: string;
  countLabel: string | null;
  rows: WidgetRow[];
  /** Set exactly when `rows` is empty. */
  notice: {title: string; message: string} | null;
}

export interface Widget {
  /** Whether the platform switches to each entry on time without running the app. */
  redrawsOnSchedule: boolean;
  /** `timeline` is in time order, and its first entry is the current one. */
  setTimeline(timeline: WidgetEntry[]): Promise<void>;
  /** Shows the signed-out state and deletes the widget's data. */
  clearData(): Promise<void>;
}
