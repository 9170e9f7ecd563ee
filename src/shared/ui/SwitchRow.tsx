import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'trailing' | 'isDisabled' | 'style'
> & {
  value: boolean;
  onValueChange(value: boolean): unknown;
};

export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      indicator={<SwitchIndicator isOn={value} />}
    />
  );
}
