import { Chip } from './chip.jsx';
import { Field } from './field.jsx';
import { Grid } from './layout/grid.jsx';

/**
 * One choice among `options`, or with `multiple` an array of them. With `clearable`, a second tap gives null.
 * `children` are further cells, such as a chip that opens the whole list.
 */
export function ChoiceGrid({
  children,
  clearable,
  columns = 3,
  disabled,
  fixed,
  multiple,
  onChange,
  options,
  spokenLabel,
  value,
  ...field
}) {
  const chosen = multiple ? (value ?? []) : [value];

  function choose(next) {
    const isChosen = chosen.includes(next);

    if (multiple) onChange(isChosen ? chosen.filter((each) => each !== next) : [...chosen, next]);
    else onChange(isChosen && clearable ? null : next);
  }

  return (
    <Field {...field}>
      <Grid
        aria-label={spokenLabel ?? field.label}
        columns={columns}
        fixed={fixed}
        role={multiple ? 'group' : 'radiogroup'}
      >
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={option}
            disabled={disabled}
            role={multiple ? 'checkbox' : 'radio'}
            selected={chosen.includes(option)}
            onPress={() => choose(option)}
            {...chip}
          />
        ))}
        {children}
      </Grid>
    </Field>
  );
}
