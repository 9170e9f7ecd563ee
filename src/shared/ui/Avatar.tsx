import Pill from 'lucide-react-native/icons/pill';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { avatarOpacity } from '../theme/avatarHues';
import { fontFamilies } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { getAvatarAppearance, getInitials } from './avatarAppearance';
import { Text } from './Text';

type AvatarProps = { id: string; name: string; size?: number };

export function Avatar({ id, name, size = 40 }: AvatarProps) {
  const { colors, colorScheme } = useTheme();
  const gradientId = useId();
  const { hue, path } = getAvatarAppearance(id);
  const initials = getInitials(name);
  const color = colorScheme === 'dark' ? colors.textPrimary : hue.initials;
  const fontSize = Math.round(size / 3);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={hue.base} stopOpacity={avatarOpacity.start} />
            <Stop offset={1} stopColor={hue.base} stopOpacity={avatarOpacity.end} />
          </LinearGradient>
        </Defs>
        {/* The opaque base keeps the initials readable on a gradient. */}
        <Path d={path} fill={colors.surface} />
        <Path d={path} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.center}>
        {initials ? (
          <Text
            maxFontSizeMultiplier={1}
            style={[styles.initials, { color, fontSize, lineHeight: fontSize * 1.5 }]}
          >
            {initials}
          </Text>
        ) : (
          <Pill color={color} size={size / 2} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fontFamilies.bold },
});
