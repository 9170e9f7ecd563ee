import { TextWidget } from 'react-native-android-widget';

import type { HexColor } from '../../shared/theme/colors';
import { fontFamilies } from '../../shared/theme/typography';

type WidgetTextProps = {
  text: string;
  size: number;
  color: HexColor;
  font?: keyof typeof fontFamilies;
  maxLines?: number;
  isCentered?: boolean;
};

export function WidgetText(props: WidgetTextProps) {
  const { text, size, color, font = 'regular', maxLines = 1, isCentered } = props;
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ color, fontSize: size, fontFamily: fontFamilies[font], textAlign }}
    />
  );
}
