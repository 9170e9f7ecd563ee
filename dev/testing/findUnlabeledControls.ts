import type { ReactTestInstance } from 'react-test-renderer';

function getText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function describeViolation(node: ReactTestInstance): string | null {
  const { props } = node;
  const label = props.accessibilityLabel ?? props['aria-label'];
  if (String(node.type) === 'TextInput') {
    return label ? null : 'a text input has no label';
  }
  const isPressable = props.accessible === true && typeof props.onClick === 'function';
  if (!isPressable) {
    return null;
  }
  const name = label ?? getText(node);
  const role = props.role ?? props.accessibilityRole;
  return name && role ? null : `a pressable has role "${role}" and name "${name}"`;
}

/** Describes each native control under `root` that a screen reader cannot name or classify. */
export function findUnlabeledControls(root: ReactTestInstance): string[] {
  return root
    .findAll(node => typeof node.type === 'string')
    .flatMap(node => describeViolation(node) ?? []);
}
