import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { press } from '@test/press';
import { buildService } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import type { EstimateLine } from '@domain/estimates';
import { LinesEditor } from './LinesEditor';

function SuvLines() {
  const [lines, setLines] = useState<EstimateLine[]>([]);
  return <LinesEditor lines={lines} onChange={setLines} sizeId="suv" />;
}

function renderEditor() {
  const sizeOverrides = [{ sizeId: 'suv', price: '180', durationMin: null, usageFactor: null }];
  return renderScreen(SuvLines, { records: { services: [buildService({ sizeOverrides })] } });
}

async function addService() {
  await press('Add service');
  fireEvent.press(screen.getByText('2 h'));
}

describe('LinesEditor', () => {
  it("adds a service at the price of the vehicle's size", async () => {
    await renderEditor();

    await addService();

    expect(screen.getByText('1 × $180.00')).toBeOnTheScreen();
  });

  it('raises the quantity when a service is added again', async () => {
    await renderEditor();
    await addService();

    await addService();

    expect(screen.getByText('2 × $180.00')).toBeOnTheScreen();
  });

  it('overrides the price of a line', async () => {
    await renderEditor();
    await addService();
    fireEvent.press(screen.getByText('1 × $180.00'));

    fireEvent.changeText(screen.getByLabelText('Unit price'), '165,50');
    await press('Done');

    expect(await screen.findByText('1 × $165.50')).toBeOnTheScreen();
  });

  it('removes a line', async () => {
    await renderEditor();
    await addService();
    fireEvent.press(screen.getByText('1 × $180.00'));

    await press('Remove line');

    expect(screen.queryByText('Full Detail')).toBeNull();
  });

  it('asks for the description and price of a custom line', async () => {
    await renderEditor();
    await press('Custom line');

    await press('Add');

    expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  });
});
