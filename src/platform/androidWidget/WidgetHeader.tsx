import {
  FlexWidget,
  type FlexWidgetStyle,
  OverlapWidget,
  SvgWidget,
} from 'react-native-android-widget';

import { homeWidgetMetrics } from '../../features/homeWidget/homeWidgetMetrics';
import type { DayContent } from '../../features/homeWidget/selectContent';
import { spacing } from '../../shared/theme/metrics';
import { drawLogo, drawRing } from './drawings';
import { getHeaderGradient, type WidgetStyle } from './widgetStyle';
import { WidgetText } from './WidgetText';

const { cornerRadius, panelWidth, bandHeight, ringSizes, ringTextSizes } = homeWidgetMetrics;

export function WidgetHeader({ content, style }: { content: DayContent; style: WidgetStyle }) {
  const { size, colors } = style;
  const { progress, headline, dateText } = content;
  const ringFrame = { width: ringSizes[size], height: ringSizes[size] };
  const textProps = { color: colors.onGradient, isCentered: size === 'medium' };
  return (
    <FlexWidget style={{ ...styles[size], backgroundGradient: getHeaderGradient(style) }}>
      <OverlapWidget style={ringFrame}>
        <SvgWidget
          svg={progress ? drawRing(progress.fraction, colors) : drawLogo(colors)}
          style={ringFrame}
        />
        {progress && (
          <FlexWidget style={{ ...ringFrame, ...styles.ringText }}>
            <WidgetText
              text={progress.text}
              size={ringTextSizes[size] * (progress.text.length > 3 ? 0.8 : 1)}
              font="semiBold"
              {...textProps}
            />
          </FlexWidget>
        )}
      </OverlapWidget>
      <FlexWidget style={styles[`${size}Titles`]}>
        <WidgetText text={headline} size={13} font="semiBold" maxLines={2} {...textProps} />
        <WidgetText text={dateText} size={12} {...textProps} />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  small: {
    width: 'match_parent',
    height: bandHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: cornerRadius,
    borderTopRightRadius: cornerRadius,
  },
  medium: {
    width: panelWidth,
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: cornerRadius,
    borderBottomLeftRadius: cornerRadius,
  },
  ringText: { alignItems: 'center', justifyContent: 'center' },
  smallTitles: { marginLeft: spacing.sm },
  mediumTitles: { alignItems: 'center', marginTop: spacing.sm },
} satisfies Record<string, FlexWidgetStyle>;
