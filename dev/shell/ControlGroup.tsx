import type { ReactNode } from 'react';

import { controlsSchema } from '../browser/controls';
import type { Field } from './fields';
import type { PreviewSession } from './usePreview';

interface ControlGroupProps {
  title: string;
  fields: Field[];
  session: PreviewSession;
  /** The group's buttons. */
  children: ReactNode;
}

export const ControlGroup = ({
  title,
  fields,
  session: { controls, changeControls },
  children,
}: ControlGroupProps) => (
  <section className="card">
    <h2>{title}</h2>
    {fields.map(({ name, label, options }) => (
      <div className="row" key={name}>
        <label htmlFor={name}>{label}</label>
        <select
          id={name}
          value={controls[name]}
          onChange={({ target }) =>
            changeControls({
              [name]: controlsSchema.shape[name].parse(target.value),
            })
          }
        >
          {options.map(([value, optionLabel]) => (
            <option key={value} value={value}>
              {optionLabel}
            </option>
          ))}
          {/* A query parameter can set a number that the list lacks. */}
          {options.every(([value]) => value !== controls[name]) && (
            <option>{controls[name]}</option>
          )}
        </select>
      </div>
    ))}
    <div className="buttons">{children}</div>
  </section>
);
