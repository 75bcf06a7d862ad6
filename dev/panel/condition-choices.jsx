import { conditions } from '../stand-ins/conditions.js';
import { useConditions } from './use-conditions.js';

/** A button for each `[value, label]` that the condition called `name` can take. */
export function ConditionChoices({ name, choices }) {
  const chosen = useConditions()[name];

  return (
    <div className="choices">
      {choices.map(([value, label]) => (
        <button key={label} aria-pressed={value === chosen} onClick={() => conditions.set({ [name]: value })}>
          {label}
        </button>
      ))}
    </div>
  );
}
