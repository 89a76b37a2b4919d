import type { Mood } from '@/lib/mascot/artwork';
import type { Band } from '@/lib/planning/band';

export interface WidgetMessage {
  kind: 'message';
  mood: Mood;
  title: string;
  message: string;
}

export interface WidgetSummary {
  kind: 'summary';
  mood: Mood;
  /** `percent` and `band` are null in a month without income. */
  percent: number | null;
  band: Band | null;
  /** The percent, or the invitation to add an income. */
  headline: string;
  caption: string;
  /** The committed amount. While amounts are hidden, the band's name or a masked amount. */
  detail: string;
  /** When nothing is due, `name` says so and the other fields are null. */
  nextDue: { date: string | null; name: string; amount: string | null };
  accessibilityLabel: string;
}

/** What the widget shows, translated and formatted. */
export type WidgetContent = WidgetMessage | WidgetSummary;

export interface Widget {
  /** Redraws every copy of the widget on the home screen. Does nothing on iOS. */
  update(content: WidgetContent): Promise<void>;
}
