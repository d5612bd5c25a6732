import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { press } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import { ProductEditScreen } from './screens/inventory/edit/ProductEditScreen';

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress', {}));
}

function renderEditor() {
  return renderScreen(ProductEditScreen, { params: {} });
}

function typeName() {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Tire Gel');
}

it('closes an untouched editor', async () => {
  const { isClosed } = await renderEditor();

  await pressBackButton();

  expect(isClosed()).toBe(true);
});

it('asks before it discards typed text', async () => {
  await renderEditor();
  typeName();

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('cancels a dialog without leaving the screen under it', async () => {
  const { isClosed } = await renderEditor();
  typeName();
  await press('Close');

  await pressBackButton();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(isClosed()).toBe(false);
});

it('does not leave the screen under an open sheet', async () => {
  const { isClosed } = await renderEditor();
  await press('Unit for Container size, oz');

  await pressBackButton();

  expect(isClosed()).toBe(false);
});
