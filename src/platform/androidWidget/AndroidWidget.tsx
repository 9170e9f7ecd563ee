import { FlexWidget, type FlexWidgetStyle, SvgWidget } from 'react-native-android-widget';

import { describeOverview } from '../../features/homeWidget/describeContent';
import { homeWidgetMetrics } from '../../features/homeWidget/homeWidgetMetrics';
import type { HomeWidgetContent } from '../../features/homeWidget/selectContent';
import type { Notice } from '../../features/homeWidget/snapshot';
import { spacing } from '../../shared/theme/metrics';
import { drawLogo } from './drawings';
import { WidgetHeader } from './WidgetHeader';
import { WidgetRow } from './WidgetRow';
import { getHeaderGradient, type WidgetStyle } from './widgetStyle';
import { WidgetText } from './WidgetText';

const { cornerRadius, inset } = homeWidgetMetrics;

type MessageProps = { notice: Notice; style: WidgetStyle; isOnGradient?: boolean };

function Message({ notice, style: { size, colors, textScale }, isOnGradient }: MessageProps) {
  return (
    <FlexWidget style={styles.message}>
      <WidgetText
        text={notice.title}
        size={(size === 'small' ? 14 : 17) * textScale}
        font="semiBold"
        color={isOnGradient ? colors.onGradient : colors.textPrimary}
        maxLines={2}
      />
      <WidgetText
        text={notice.message}
        size={(size === 'small' ? 12 : 13) * textScale}
        color={isOnGradient ? colors.onGradient : colors.textSecondary}
        maxLines={2}
      />
    </FlexWidget>
  );
}

type AndroidWidgetProps = { content: HomeWidgetContent; style: WidgetStyle };

export function AndroidWidget({ content, style }: AndroidWidgetProps) {
  const { size, colors } = style;
  const rootProps = { clickAction: 'OPEN_APP', accessibilityLabel: describeOverview(content) };
  if (content.type === 'notice') {
    const backgroundGradient = getHeaderGradient(style);
    return (
      <FlexWidget {...rootProps} style={{ ...styles.frame, ...styles.notice, backgroundGradient }}>
        <SvgWidget svg={drawLogo(colors)} style={styles.logo} />
        <Message notice={content.notice} style={style} isOnGradient />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget
      {...rootProps}
      style={{ ...styles.frame, ...styles[size], backgroundColor: colors.surface }}
    >
      <WidgetHeader content={content} style={style} />
      <FlexWidget style={styles[`${size}Body`]}>
        {content.summary && <Message notice={content.summary} style={style} />}
        {content.rows.map(row => (
          <WidgetRow key={row.item.eventId} row={row} separator={content.separator} style={style} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  frame: { width: 'match_parent', height: 'match_parent', borderRadius: cornerRadius },
  small: { flexDirection: 'column' },
  medium: { flexDirection: 'row' },
  smallBody: { flex: 1, width: 'match_parent', height: 0, justifyContent: 'center' },
  mediumBody: { flex: 1, width: 0, height: 'match_parent', justifyContent: 'center' },
  notice: { justifyContent: 'space-between', paddingVertical: inset },
  logo: { width: spacing.xxl, height: spacing.xxl, marginLeft: inset },
  message: { flexGap: 3, paddingHorizontal: inset },
} satisfies Record<string, FlexWidgetStyle>;
