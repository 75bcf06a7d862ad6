import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '#src/components/button.jsx';
import { ChoiceGrid } from '#src/components/choice-grid.jsx';
import { FieldError } from '#src/components/field.jsx';
import { OptionSheet } from '#src/components/option-sheet.jsx';
import { SelectField } from '#src/components/select-field.jsx';
import { TextField } from '#src/components/text-field.jsx';
import { WHOLE_FORM } from '#src/forms/form-errors.js';
import { FormDate, FormText, FormTime } from '#src/forms/form-fields.jsx';
import { schemaResolver } from '#src/forms/schema-resolver.js';

import { press, renderPart } from './render-part.jsx';

const OPTIONS = [
  { value: 1, label: 'Difficoltà respiratoria' },
  { value: 2, label: 'Ferita/abrasione' },
];

function OneFieldForm({ as: Control = FormText, initial = '', onSave, schema, ...props }) {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { answer: initial },
    resolver: schemaResolver(schema),
  });

  return (
    <>
      <Control control={control} label="Answer" name="answer" {...props} />
      <FieldError message={{ reading_empty: 'Enter at least one value.' }[formState.errors[WHOLE_FORM]?.message]} />
      <Button title="Save" onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
}

const save = () => act(async () => press('Save'));

test('an error on show follows the language, and the corrected value is saved as the schema parses it', async () => {
  const onSave = jest.fn();
  const { i18n } = renderPart(<OneFieldForm schema={z.object({ answer: z.string().trim().min(1) })} onSave={onSave} />);

  await save();
  expect(screen.getByText('Fill in this field.')).toBeVisible();
  await act(() => i18n.changeLanguage('it'));
  expect(screen.getByText('Compila questo campo.')).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Answer'), ' ice ');
  await save();
  expect(onSave.mock.calls).toEqual([[{ answer: 'ice' }]]);
});

test('an issue of the whole form stops the save and is shown', async () => {
  const onSave = jest.fn();

  renderPart(<OneFieldForm schema={z.object({}).refine(() => false, 'reading_empty')} onSave={onSave} />);
  await save();
  expect(onSave).not.toHaveBeenCalled();
  expect(screen.getByText('Enter at least one value.')).toBeVisible();
});

test.each([
  ['23:55 picked just after midnight is yesterday, and shows its day', { as: FormTime }, /13 Jun.*23:55/],
  ['a planned time stays on its day', { as: FormTime, keepDay: true }, /^23:55$/],
  ['a picked date moves the value to that day', { as: FormDate }, /20 Jun/],
])('%s', (_name, props, shown) => {
  const DateTimePicker = ({ onPick }) => <Button title="Pick" onPress={() => onPick(new Date(2027, 5, 20, 23, 55))} />;

  renderPart(<OneFieldForm initial={null} {...props} />, { DateTimePicker });
  press(/Answer/);
  press('Pick');
  expect(screen.getByText(shown)).toBeVisible();
});

test('the counter shows only near the limit', () => {
  renderPart([10, 99].map((length) => <TextField key={length} maxLength={100} value={'a'.repeat(length)} />));
  expect(screen.getByText(/left/)).toHaveTextContent('1 character left');
});

test.each([
  ['keeps a single choice', { value: 2 }, 2],
  ['clears an optional choice', { clearable: true, value: 2 }, null],
  ['drops one of several', { multiple: true, value: [1, 2] }, [1]],
])('a second tap on a chip %s', (_name, props, expected) => {
  const onChange = jest.fn();

  renderPart(<ChoiceGrid options={OPTIONS} onChange={onChange} {...props} />);
  press('Ferita/abrasione', props.multiple ? 'checkbox' : 'radio');
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a long list is searched whatever the case, accents and order of words', () => {
  const onChange = jest.fn();

  renderPart(<OptionSheet options={OPTIONS} title="Complaint" onChange={onChange} onClose={() => {}} />);
  fireEvent.changeText(screen.getByLabelText('Search'), ' RESP difficolta');
  fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith(1);
});

test('on iOS the wheel opens in a sheet and gives the value in its own type', () => {
  const onChange = jest.fn();

  renderPart(<SelectField label="Complaint" options={OPTIONS} onChange={onChange} />);
  press('Complaint: Choose…');
  fireEvent(screen.getAllByLabelText('Complaint').at(-1), 'valueChange', '2');
  expect(onChange).toHaveBeenCalledWith(2);
});
