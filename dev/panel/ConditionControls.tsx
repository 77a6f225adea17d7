import {useSyncExternalStore, type ReactElement} from 'react';
import {
  getConditions,
  subscribeToCondition,
  updateConditions,
  type DeviceConditions,
} from '../deviceConditions';

interface ControlProps {
  name: keyof DeviceConditions;
  label: string;
}

function useCondition(name: keyof DeviceConditions): unknown {
  return useSyncExternalStore(
    onChange => subscribeToCondition(name, onChange),
    () => getConditions()[name],
  );
}

export function ConditionCheckbox({name, label}: ControlProps): ReactElement {
  const value = useCondition(name);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={value === true}
        onChange={event => updateConditions({[name]: event.target.checked})}
      />
    </label>
  );
}

export function ConditionSelect({
  name,
  label,
  options,
}: ControlProps & {options: Record<string, string>}): ReactElement {
  const value = useCondition(name);
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={event => updateConditions({[name]: event.target.value})}>
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
