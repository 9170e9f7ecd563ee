import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { describeRow } from '../../features/homeWidget/describeContent';
import {
  homeWidgetMetrics,
  type HomeWidgetSize,
} from '../../features/homeWidget/homeWidgetMetrics';
import type { ContentRow } from '../../features/homeWidget/selectContent';
import { sizes } from '../../shared/theme/metrics';
import { Touchable } from '../../shared/ui/Touchable';
import { DoseMark } from '../doses/DoseMark';
import { STATUS_TONES } from '../doses/statusTones';
import { HomeWidgetText } from './HomeWidgetText';

const { inset, rowHeight, markSize } = homeWidgetMetrics;

/** The size at which `DoseMark` draws. */
const FULL_MARK_SIZE = 34;

export type HomeWidgetActions = {
  takeDose(eventId: string): void;
  openDose(eventId: string): void;
};

type TapAreaProps = PropsWithChildren<{
  label: string;
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
}>;

function TapArea({ label, onPress, ...props }: TapAreaProps) {
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} {...props} />
  ) : (
    <View {...props} />
  );
}

type HomeWidgetRowProps = {
  row: ContentRow;
  size: HomeWidgetSize;
  separator: string;
  actions?: HomeWidgetActions;
};

export function HomeWidgetRow({ row, size, separator, actions }: HomeWidgetRowProps) {
  const { eventId, title, timeText, amountText, takeLabel } = row.item;
  const { status, statusText, canLog } = row.appearance;
  const amountSuffix = amountText === null ? '' : separator + amountText;
  const openDose = actions && (() => actions.openDose(eventId));
  const takeDose = actions && (() => actions.takeDose(eventId));
  const statusProps = { size: 12, variant: 'bodyMedium', tone: STATUS_TONES[status] } as const;

  return (
    <View style={styles[size]}>
      <TapArea label={describeRow(row)} onPress={openDose} style={styles[`${size}Text`]}>
        {size === 'small' ? (
          <>
            <HomeWidgetText size={15} variant="bodyStrong">
              {title}
            </HomeWidgetText>
            <HomeWidgetText size={12} tone="secondary">
              {timeText + amountSuffix}
            </HomeWidgetText>
            <View style={styles.smallStatus}>
              <HomeWidgetText {...statusProps} numberOfLines={2}>
                {statusText}
              </HomeWidgetText>
            </View>
          </>
        ) : (
          <>
            <HomeWidgetText size={14} variant="bodyMedium">
              <HomeWidgetText size={14} variant="bodyStrong" isTabular>
                {timeText}
              </HomeWidgetText>
              {` ${title}`}
            </HomeWidgetText>
            <HomeWidgetText size={12} tone="secondary">
              <HomeWidgetText {...statusProps}>{statusText}</HomeWidgetText>
              {amountSuffix}
            </HomeWidgetText>
          </>
        )}
      </TapArea>
      <TapArea
        label={canLog ? takeLabel : describeRow(row)}
        onPress={canLog ? takeDose : openDose}
        style={styles.check}
      >
        <View style={styles.mark}>
          <DoseMark status={status} canLog={canLog} />
        </View>
      </TapArea>
    </View>
  );
}

const styles = StyleSheet.create({
  small: { flex: 1 },
  medium: { height: rowHeight },
  smallText: { flex: 1, gap: 1, paddingTop: 9, paddingHorizontal: inset },
  mediumText: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    paddingLeft: inset,
    marginRight: sizes.touchTarget,
  },
  smallStatus: { flex: 1, justifyContent: 'center', marginRight: markSize, marginBottom: 2 },
  check: {
    position: 'absolute',
    right: 2,
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { transform: [{ scale: markSize / FULL_MARK_SIZE }] },
});
