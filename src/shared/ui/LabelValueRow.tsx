import { ErrorText } from './ErrorText';
import { joinLabels } from './joinLabels';
import { Row, type RowProps } from './Row';
import { Text } from './Text';

type LabelValueRowProps = RowProps & {
  label: string;
  value?: string;
  /** Shown in the secondary tone while `value` is empty. */
  placeholder?: string;
  valueLineLimit?: number;
  error?: string;
};

/** A label over its value. Children, such as chips, follow the value. */
export function LabelValueRow({
  label,
  value,
  placeholder,
  valueLineLimit,
  error,
  children,
  accessibilityLabel,
  ...props
}: LabelValueRowProps) {
  const text = value || placeholder;
  const defaultLabel = props.trailing ? undefined : joinLabels(label, text, error);

  return (
    <Row aria-label={accessibilityLabel ?? defaultLabel} {...props}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {text ? (
        <Text tone={value ? 'primary' : 'secondary'} numberOfLines={valueLineLimit}>
          {text}
        </Text>
      ) : null}
      {children}
      <ErrorText message={error} />
    </Row>
  );
}
