import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';

import { Icon, type IconName } from '@/components/common';

import { settingsStore, updateSettings, type SimulatorSettings } from '../simulator/settingsStore';

interface CardProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  detail?: ReactNode;
}

export function Card({ title, icon, detail, children }: CardProps) {
  return (
    <section className="card">
      <header>
        <Icon name={icon} size={16} color="accentText" />
        <h2>{title}</h2>
        <span className="secondary">{detail}</span>
      </header>
      {children}
    </section>
  );
}

export function Chip(buttonProps: ComponentProps<'button'>) {
  return <button type="button" className="chip" {...buttonProps} />;
}

type BooleanSettingName = {
  [Name in keyof SimulatorSettings]: SimulatorSettings[Name] extends boolean ? Name : never;
}[keyof SimulatorSettings];

export function SettingSwitch({ label, name }: { label: string; name: BooleanSettingName }) {
  const isChecked = useStore(settingsStore, (settings) => settings[name]);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={() => updateSettings({ [name]: !isChecked })}
      />
    </label>
  );
}

interface SegmentedControlProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  return (
    <div className="row">
      {props.label}
      <div className="segments" role="group" aria-label={props.label}>
        {props.options.map(([value, label]) => (
          <button
            key={label}
            type="button"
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

export function SettingSegments<Name extends keyof SimulatorSettings>({
  name,
  ...controlProps
}: { name: Name } & Pick<SegmentedControlProps<SimulatorSettings[Name]>, 'label' | 'options'>) {
  const value = useStore(settingsStore, (settings) => settings[name]);
  return (
    <SegmentedControl
      {...controlProps}
      value={value}
      onChange={(newValue) => updateSettings({ [name]: newValue })}
    />
  );
}
