import type { ReactNode } from 'react';

import type { FakeServices } from '../../fakes/createFakeServices';

export type SectionProps = { services: FakeServices };

type FieldProps<Value extends string> = {
  label: string;
  /** The label of each value. */
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange(value: Value): void;
};

const listOptions = <Value extends string>(options: FieldProps<Value>['options']) =>
  Object.entries(options) as [Value, string][];

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SegmentedField<Value extends string>(props: FieldProps<Value>) {
  return (
    <div className="field" role="group" aria-label={props.label}>
      <span>{props.label}</span>
      <div className="segments">
        {listOptions(props.options).map(([value, label]) => (
          <button
            key={value}
            aria-pressed={value === props.value}
            onClick={() => props.onChange(value)}
          >
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}

export function SelectField<Value extends string>(props: FieldProps<Value>) {
  return (
    <label className="field">
      <span>{props.label}</span>
      <select value={props.value} onChange={event => props.onChange(event.target.value as Value)}>
        {listOptions(props.options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}

/** `actions` maps each button's label to its handler. */
export function ButtonRow({ actions }: { actions: Record<string, () => unknown> }) {
  return (
    <div className="buttons">
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} onClick={() => runAction()}>
          {label}
        </button>
      ))}
    </div>
  );
}

/** Options whose labels are their values. */
export const createOptions = (values: readonly string[]) =>
  Object.fromEntries(values.map(value => [value, value]));
