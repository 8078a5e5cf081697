import { type ReactNode, useId } from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="group">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Choice<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: [value: Value, name: string][] }) {
  const groupName = useId();
  return (
    <div className="choice" role="radiogroup" aria-label={label}>
      {options.map(([optionValue, name]) => (
        <label key={optionValue}>
          <input
            type="radio"
            name={groupName}
            checked={optionValue === value}
            onChange={() => onChange(optionValue)}
          />
          {name}
        </label>
      ))}
    </div>
  );
}

export function Slider({
  label,
  value,
  unit,
  onChange,
  ...range
}: FieldProps<number> & { unit: string; min: number; max: number; step?: number }) {
  return (
    <label className="field">
      <span>{label}</span>
      <input
        type="range"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
        {...range}
      />
      <b>
        {value} {unit}
      </b>
    </label>
  );
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
