import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '@test/renderWithProviders';
import { Button } from './Button';
import { PickerSheet } from './PickerSheet';
import { showToast } from './showToast';
import { useConfirm } from './useConfirm';

function DeleteButton({ onAnswer }) {
  const confirm = useConfirm();
  return (
    <Button
      label="Delete"
      onPress={() =>
        confirm({ title: 'Delete it?', confirmLabel: 'Delete product' }).then(onAnswer)
      }
    />
  );
}

it.each([
  ['Delete product', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %s', async (name, expected) => {
  const onAnswer = jest.fn();
  renderWithProviders(<DeleteButton onAnswer={onAnswer} />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
});

it('shows the message of a toast', () => {
  renderWithProviders(<></>);
  act(() => showToast('Product saved'));
  expect(screen.getByText('Product saved')).toBeOnTheScreen();
});

it('passes the search text of a long picker to its create action', () => {
  const onPress = jest.fn();
  const options = [...'abcdefgh'].map((letter) => ({ value: letter, label: letter }));
  renderWithProviders(
    <PickerSheet
      isOpen
      title="Client"
      options={options}
      onClose={jest.fn()}
      onSelect={jest.fn()}
      createAction={{ label: 'New client', onPress }}
    />,
  );
  fireEvent.changeText(screen.getByRole('searchbox'), ' Dana ');
  fireEvent.press(screen.getByRole('button', { name: 'New client' }));
  expect(onPress).toHaveBeenCalledWith('Dana');
});
