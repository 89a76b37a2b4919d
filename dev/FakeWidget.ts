import type { Widget, WidgetContent } from '@/lib/services/widget';

export class FakeWidget implements Widget {
  /** What the home screen would show. Null until the first update. */
  content: WidgetContent | null = null;

  async update(content: WidgetContent): Promise<void> {
    this.content = content;
  }
}
