import { View } from 'react-native';

import {
  homeWidgetMetrics,
  type HomeWidgetSize,
} from '../../features/homeWidget/homeWidgetMetrics';
import type { HomeWidgetContent } from '../../features/homeWidget/selectContent';
import type { Notice } from '../../features/homeWidget/snapshot';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { GradientFill } from '../../shared/ui/GradientFill';
import { Logo } from '../../shared/ui/Logo';
import { HomeWidgetHeader } from './HomeWidgetHeader';
import { type HomeWidgetActions, HomeWidgetRow } from './HomeWidgetRow';
import { HomeWidgetText } from './HomeWidgetText';

const { cornerRadius, inset } = homeWidgetMetrics;

/** The height of both sizes on a 6.1-inch iPhone. */
export const HOME_WIDGET_HEIGHT = 158;

export const MEDIUM_WIDTH = 338;

type MessageProps = { notice: Notice; size: HomeWidgetSize; isOnGradient?: boolean };

function Message({ notice, size, isOnGradient }: MessageProps) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <HomeWidgetText
        size={size === 'small' ? 14 : 17}
        variant="bodyStrong"
        tone={isOnGradient ? 'onGradient' : 'primary'}
        numberOfLines={2}
      >
        {notice.title}
      </HomeWidgetText>
      <HomeWidgetText
        size={size === 'small' ? 12 : 13}
        tone={isOnGradient ? 'onGradient' : 'secondary'}
        numberOfLines={2}
      >
        {notice.message}
      </HomeWidgetText>
    </View>
  );
}

type HomeWidgetViewProps = {
  content: HomeWidgetContent;
  size: HomeWidgetSize;
  /** Without it, nothing can be tapped. */
  actions?: HomeWidgetActions;
};

/** Draws the home-screen widget inside the app. */
export function HomeWidgetView({ content, size, actions }: HomeWidgetViewProps) {
  const styles = useStyles();
  if (content.type === 'notice') {
    return (
      <View style={[styles.frame, styles[size], styles.notice]}>
        <GradientFill name="header" />
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
        <Message notice={content.notice} size={size} isOnGradient />
      </View>
    );
  }
  return (
    <View style={[styles.frame, styles[size]]}>
      <HomeWidgetHeader content={content} size={size} />
      <View style={styles.body}>
        {content.summary && <Message notice={content.summary} size={size} />}
        {content.rows.map(row => (
          <HomeWidgetRow
            key={row.item.eventId}
            row={row}
            size={size}
            separator={content.separator}
            actions={actions}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    height: HOME_WIDGET_HEIGHT,
    maxWidth: '100%',
    borderRadius: cornerRadius,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  small: { width: HOME_WIDGET_HEIGHT },
  medium: { width: MEDIUM_WIDTH, flexDirection: 'row' },
  notice: { flexDirection: 'column', justifyContent: 'space-between', paddingVertical: inset },
  logo: { paddingHorizontal: inset },
  body: { flex: 1, justifyContent: 'center' },
  message: { gap: 3, paddingHorizontal: inset },
}));
