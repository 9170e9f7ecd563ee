import { Text, type TextProps } from '../../shared/ui/Text';

/** One line of text at a fixed size, because the widget's frame does not grow. */
export function HomeWidgetText({ size, style, ...props }: TextProps & { size: number }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
      style={[{ fontSize: size, lineHeight: Math.round(size * 1.25) }, style]}
    />
  );
}
