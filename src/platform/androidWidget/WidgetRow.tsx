import { FlexWidget, type FlexWidgetStyle, SvgWidget } from 'react-native-android-widget';

import { describeRow } from '../../features/homeWidget/describeContent';
import { homeWidgetMetrics } from '../../features/homeWidget/homeWidgetMetrics';
import type { ContentRow } from '../../features/homeWidget/selectContent';
import { radii, sizes, spacing } from '../../shared/theme/metrics';
import { toneColorNames } from '../../shared/ui/tones';
import { STATUS_TONES } from '../../widgets/doses/statusTones';
import { drawMark } from './drawings';
import type { WidgetStyle } from './widgetStyle';
import { WidgetText } from './WidgetText';

const { inset, rowHeight, markSize } = homeWidgetMetrics;

export const TAKE_DOSE_ACTION = 'TAKE_DOSE';

type WidgetRowProps = { row: ContentRow; separator: string; style: WidgetStyle };

function RowText({ row, separator, style: { size, colors, textScale } }: WidgetRowProps) {
  const { title, timeText, amountText } = row.item;
  const amountSuffix = amountText === null ? '' : separator + amountText;
  const titleProps = { size: 14 * textScale, color: colors.textPrimary };
  const detailProps = { size: 12 * textScale, color: colors.textSecondary };
  const status = (
    <WidgetText
      {...detailProps}
      text={row.appearance.statusText}
      font="medium"
      color={colors[toneColorNames[STATUS_TONES[row.appearance.status]]]}
    />
  );

  if (size === 'small') {
    return (
      <FlexWidget style={styles.text}>
        <WidgetText {...titleProps} text={title} font="semiBold" />
        <WidgetText {...detailProps} text={timeText + amountSuffix} />
        {status}
      </FlexWidget>
    );
  }
  return (
    <FlexWidget style={styles.text}>
      <FlexWidget style={styles.line}>
        <WidgetText {...titleProps} text={timeText} font="semiBold" />
        <FlexWidget style={styles.name}>
          <WidgetText {...titleProps} text={title} font="medium" />
        </FlexWidget>
      </FlexWidget>
      <FlexWidget style={styles.line}>
        {status}
        <WidgetText {...detailProps} text={amountSuffix} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** The row opens its dose. A check button that can log the dose lies above it. */
export function WidgetRow(props: WidgetRowProps) {
  const { row, style } = props;
  const { eventId, takeLabel } = row.item;
  const checkAction = row.appearance.canLog
    ? { clickAction: TAKE_DOSE_ACTION, clickActionData: { eventId }, accessibilityLabel: takeLabel }
    : {};
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: `doseday://dose/${eventId}` }}
      accessibilityLabel={describeRow(row)}
      style={{ ...styles.row, ...styles[style.size] }}
    >
      <RowText {...props} />
      <FlexWidget {...checkAction} style={styles.check}>
        <SvgWidget svg={drawMark(row.appearance, style.colors)} style={styles.mark} />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center', paddingLeft: inset },
  small: { height: 'match_parent' },
  medium: { height: rowHeight },
  text: { flex: 1, width: 0 },
  line: { flexDirection: 'row' },
  name: { marginLeft: spacing.xs },
  check: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  mark: { width: markSize, height: markSize },
} satisfies Record<string, FlexWidgetStyle>;
