import type { LucideIcon } from 'lucide-react-native';

import { useIsLargeText } from '../theme/useIsLargeText';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';
import { Row, type RowProps } from './Row';
import { Text } from './Text';
import type { Tone } from './tones';

export type ListRowProps = Omit<RowProps, 'children'> & {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Colors the title and the icon. */
  tone?: Tone;
  value?: string;
  valueTone?: Tone;
};

export function ListRow({
  title,
  description,
  icon,
  tone,
  value,
  valueTone = 'secondary',
  leading,
  trailing,
  accessibilityLabel,
  ...props
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  // Custom trailing content is read from the children, since its text is not known here.
  const defaultLabel = trailing ? undefined : joinLabels(title, description, value);

  return (
    <Row
      aria-label={accessibilityLabel ?? defaultLabel}
      {...props}
      leading={leading ?? (icon && !isLargeText && <Icon icon={icon} tone={tone ?? 'secondary'} />)}
      trailing={
        trailing ||
        (value ? (
          <Text variant="label" tone={valueTone}>
            {value}
          </Text>
        ) : null)
      }
    >
      <Text tone={tone}>{title}</Text>
      {description ? (
        <Text variant="label" tone="secondary">
          {description}
        </Text>
      ) : null}
    </Row>
  );
}
