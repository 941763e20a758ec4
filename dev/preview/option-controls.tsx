import type { ReactNode } from 'react';

import { type PreviewOptions, usePreviewOptions } from './preview-options';

type OptionName<Value> = {
  [Name in keyof PreviewOptions]: PreviewOptions[Name] extends Value ? Name : never;
}[keyof PreviewOptions];

interface OptionSelectProps<Name extends OptionName<string>> {
  name: Name;
  label: string;
  choices: Record<PreviewOptions[Name], string>;
}

export function OptionSelect<Name extends OptionName<string>>({
  name,
  label,
  choices,
}: OptionSelectProps<Name>): ReactNode {
  const value = usePreviewOptions((options) => options[name]);
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({ target }) => usePreviewOptions.setState({ [name]: target.value })}
      >
        {Object.entries<string>(choices).map(([choice, text]) => (
          <option key={choice} value={choice}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export function OptionCheckbox({
  name,
  label,
}: {
  name: OptionName<boolean>;
  label: string;
}): ReactNode {
  const isChecked = usePreviewOptions((options) => options[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => usePreviewOptions.setState({ [name]: !isChecked })}
      />
    </label>
  );
}

export function ScaleErrorSlider(): ReactNode {
  const scaleError = usePreviewOptions((options) => options.scaleError);
  return (
    <label>
      Scale error {(100 * scaleError).toFixed(1)}%
      <input
        type="range"
        min={-0.06}
        max={0.06}
        step={0.005}
        value={scaleError}
        onChange={({ target }) => usePreviewOptions.setState({ scaleError: target.valueAsNumber })}
      />
    </label>
  );
}
