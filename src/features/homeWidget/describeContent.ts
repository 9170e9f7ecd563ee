import { joinLabels } from '../../shared/ui/joinLabels';
import type { ContentRow, HomeWidgetContent } from './selectContent';

/** The accessibility label of a row. */
export function describeRow({ item, appearance }: ContentRow): string {
  return joinLabels(item.timeText, item.title, item.amountText, appearance.statusText);
}

/** The accessibility label of everything except the rows. */
export function describeOverview(content: HomeWidgetContent): string {
  if (content.type === 'notice') {
    return joinLabels(content.notice.title, content.notice.message);
  }
  const { dateText, progress, headline, summary } = content;
  return joinLabels(dateText, progress?.label, summary?.title ?? headline, summary?.message);
}
