import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { renderWithProviders } from '@test/renderWithProviders';
import { FormScreen } from '../layout/FormScreen';
import { CodeInput } from './CodeInput';
import { DecimalField } from './DecimalField';
import { createDecimalSchema } from './numberSchemas';
import { SelectField } from './SelectField';
import { Stepper } from './Stepper';
import { SwitchField } from './SwitchField';

const schema = z.object({
  cost: createDecimalSchema(),
  category: z.string(),
  isTaxed: z.boolean(),
});
const categories = [
  { value: 'wax', label: 'Wax' },
  { value: 'soap', label: 'Soap' },
];

function ProductForm({ onSave }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { cost: '', category: 'wax', isTaxed: false },
  });
  return (
    <FormScreen
      title="Product"
      onClose={jest.fn()}
      onSave={handleSubmit((values) => onSave(values))}
    >
      <DecimalField control={control} name="cost" label="Cost" />
      <SelectField control={control} name="category" label="Category" options={categories} />
      <SwitchField control={control} name="isTaxed" label="Taxed" />
    </FormScreen>
  );
}

it('shows the error of an invalid field on save', async () => {
  renderWithProviders(<ProductForm onSave={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('This is required.');
});

it('saves the parsed value of each field', async () => {
  const onSave = jest.fn();
  renderWithProviders(<ProductForm onSave={onSave} />);

  fireEvent.changeText(screen.getByLabelText('Cost'), '12,50');
  fireEvent.press(screen.getByRole('button', { name: 'Category, Wax' }));
  fireEvent.press(screen.getByRole('button', { name: 'Soap' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Taxed' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(onSave).toHaveBeenCalledWith({ cost: '12.5', category: 'soap', isTaxed: true }),
  );
});

it('steps in exact decimals', () => {
  const onChange = jest.fn();
  renderWithProviders(<Stepper label="Used" value="0.2" step="0.1" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Increase Used' }));
  expect(onChange).toHaveBeenCalledWith('0.3');
});

it('does not step below the minimum', () => {
  const onChange = jest.fn();
  renderWithProviders(<Stepper label="Used" value="0.5" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Decrease Used' }));
  expect(onChange).toHaveBeenCalledWith('0');
});

it('completes a code that is pasted with a space', () => {
  const onComplete = jest.fn();
  renderWithProviders(
    <CodeInput label="Code" value="" onChange={jest.fn()} onComplete={onComplete} />,
  );
  fireEvent.changeText(screen.getByLabelText('Code'), '482 913');
  expect(onComplete).toHaveBeenCalledWith('482913');
});
