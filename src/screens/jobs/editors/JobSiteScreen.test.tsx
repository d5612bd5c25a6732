import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '@test/createFakeDevice';
import { buildStartedJobRecords } from '@test/jobRecords';
import { press } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import type { LocationAdapter } from '@/device/adapters';
import { JobSiteScreen } from './JobSiteScreen';

function renderWithLocation(getCurrentLocation: LocationAdapter['getCurrentLocation']) {
  const device = createFakeDevice({ location: { getCurrentLocation, MapView: null } });
  return renderScreen(JobSiteScreen, { ...buildStartedJobRecords(), device });
}

describe('the job site', () => {
  it('saves the current location as the pin', async () => {
    const { getMutations } = await renderScreen(JobSiteScreen, buildStartedJobRecords());

    await press('Use my location');
    await press('Save');

    expect(getMutations()[0]?.payload).toHaveProperty('changes', { lat: 30.27, lng: -97.74 });
  });

  it('clears both coordinates when the pin is removed', async () => {
    const fixture = buildStartedJobRecords({ lat: 1, lng: 2 });
    const { getMutations } = await renderScreen(JobSiteScreen, fixture);

    await press('Remove pin');
    await press('Save');

    expect(getMutations()[0]?.payload).toHaveProperty('changes', { lat: null, lng: null });
  });

  it('takes a typed address when the location permission is denied', async () => {
    const { getMutations } = await renderWithLocation(async () => ({
      status: 'denied',
      canAskAgain: false,
    }));
    await press('Use my location');
    expect(screen.getByText('Location access is off. Type the address instead.')).toBeTruthy();

    fireEvent.changeText(screen.getByLabelText('Address'), '1 Main St');
    await press('Save');

    expect(getMutations()[0]?.payload).toHaveProperty('changes', { address: '1 Main St' });
  });

  it('shows an error when no location is found', async () => {
    await renderWithLocation(() => Promise.reject(new Error('Location request timed out.')));

    await press('Use my location');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your location could not be found/);
  });
});
