import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { renderScreen } from '../../testing/renderScreen';
import { fillField, pickDateOrTime, pickOption, pressControl } from '../../testing/screenActions';
import { CodeField } from './CodeField';
import { FormScreen } from './FormScreen';
import { MultiSelectField } from './MultiSelectField';
import { SelectField } from './SelectField';
import { StepperField } from './StepperField';
import { SwitchField } from './SwitchField';
import { TimeField } from './TimeField';
import type { FieldProps } from './useField';
import { useZodForm } from './useZodForm';
import { WeekdaysField } from './WeekdaysField';

type Values = { value: unknown };

function buildOptions(optionCount: number) {
  return Array.from({ length: optionCount }, (_, index) => ({ value: index, label: `Option ${index}` }));
}

/** Renders a form with one field. Returns a function that submits the form and resolves to the field's value. */
async function renderField(
  defaultValue: Values['value'],
  createField: (props: FieldProps<Values, Values>) => ReactElement,
) {
  const handleSubmit = jest.fn();
  function SingleFieldForm() {
    const form = useZodForm(z.object({ value: z.any() }), { value: defaultValue });
    return (
      <FormScreen form={form} onSubmit={handleSubmit}>
        {createField({ control: form.control, name: 'value', label: 'Field' })}
      </FormScreen>
    );
  }
  await renderScreen(SingleFieldForm);
  return async () => {
    await pressControl('Save');
    return handleSubmit.mock.lastCall[0].value;
  };
}

describe('SelectField', () => {
  it('stores the pressed option', async () => {
    const submitValue = await renderField(null, (props) => (
      <SelectField {...props} options={buildOptions(3)} />
    ));

    await pickOption('Field', 'Option 2');

    expect(await submitValue()).toBe(2);
  });

  it('closes its sheet after a choice', async () => {
    await renderField(null, (props) => <SelectField {...props} options={buildOptions(3)} />);

    await pickOption('Field', 'Option 2');

    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
  });

  it('finds an option of a long list by search', async () => {
    const submitValue = await renderField(null, (props) => (
      <SelectField {...props} options={buildOptions(400)} />
    ));

    await pressControl('Field');
    await fillField('Search', '399');
    await pressControl('Option 399');

    expect(await submitValue()).toBe(399);
  });
});

describe('MultiSelectField', () => {
  it('toggles each pressed option', async () => {
    const submitValue = await renderField([0], (props) => (
      <MultiSelectField {...props} options={buildOptions(3)} />
    ));

    await pickOption('Field', 'Option 2');
    await pressControl('Option 0');
    await pressControl('Done');

    expect(await submitValue()).toEqual([2]);
  });
});

describe('TimeField', () => {
  it('stores the picked time', async () => {
    const submitValue = await renderField(null, (props) => <TimeField {...props} />);

    await pickDateOrTime('Field', '13:45');

    expect(await submitValue()).toBe('13:45');
  });

  it('stores null when cleared', async () => {
    const submitValue = await renderField('13:45', (props) => <TimeField {...props} isClearable />);

    await pressControl('Clear Field');

    expect(await submitValue()).toBeNull();
  });
});

describe('CodeField', () => {
  it('normalizes a pasted code', async () => {
    const submitValue = await renderField('', (props) => <CodeField {...props} />);

    await fillField('Field', ' abc-234\n');

    expect(await submitValue()).toBe('ABC234');
  });
});

describe('StepperField', () => {
  it('stops at its maximum', async () => {
    const submitValue = await renderField(28, (props) => (
      <StepperField {...props} minimum={0} maximum={30} step={5} />
    ));

    await pressControl('Increase Field');

    expect(await submitValue()).toBe(30);
  });
});

describe('SwitchField', () => {
  it('toggles when its row is pressed', async () => {
    const submitValue = await renderField(false, (props) => <SwitchField {...props} />);

    await pressControl('Field');

    expect(await submitValue()).toBe(true);
  });
});

describe('WeekdaysField', () => {
  it('stores ISO weekdays', async () => {
    const submitValue = await renderField([1], (props) => <WeekdaysField {...props} />);

    await pressControl('Sun');

    expect(await submitValue()).toEqual([1, 7]);
  });
});
