import { act, screen } from '@testing-library/react-native';
import { createFakeDevice } from '@test/createFakeDevice';
import { buildSyncPage } from '@test/createTestRuntime';
import { buildStartedJobRecords } from '@test/jobRecords';
import { press } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import * as textModule from '@/components/common/Text';
import { JobDetailScreen } from '../JobDetailScreen';

const START_TIME_MS = Date.parse('2026-06-02T14:30:00Z');

/** Returns a function that lists the content of every `Text` rendered since this call. */
function recordRenderedTexts() {
  const spy = jest.spyOn(textModule, 'Text');
  return () => spy.mock.calls.map(([props]) => props.children);
}

/** Renders a job with a five-minute step, on a clock that the test moves. */
async function renderTimedStep() {
  const clock = { nowMs: START_TIME_MS };
  const device = createFakeDevice();
  const steps = [{ id: 'step', text: 'Let it dwell', photoKey: null, minutes: 5 }];
  await renderScreen(JobDetailScreen, {
    ...buildStartedJobRecords({ sops: [{ id: 'sop', title: 'Iron removal', steps }] }),
    device,
    getPhoneTimeMs: () => clock.nowMs,
  });
  await press(/5 min timer/);

  async function stayInBackground(durationMs: number) {
    await act(async () => device.setForeground(false));
    clock.nowMs += durationMs;
    await act(async () => device.setForeground(true));
  }
  return { stayInBackground };
}

afterEach(() => jest.restoreAllMocks());

describe('the checklist', () => {
  it('shows who ticked a step', async () => {
    await renderScreen(JobDetailScreen, buildStartedJobRecords());

    await press(/Rinse/, 'checkbox');

    expect(screen.getByRole('checkbox', { name: /Test User/, checked: true })).toBeTruthy();
  });

  it('unticks a step on a second press', async () => {
    const { getMutations } = await renderScreen(JobDetailScreen, buildStartedJobRecords());

    await press(/Rinse/, 'checkbox');
    await press(/Rinse/, 'checkbox');

    expect(getMutations()).toMatchObject([
      { payload: { isDone: true } },
      { payload: { isDone: false } },
    ]);
  });

  it('cannot be ticked after completion', async () => {
    const completion = { status: 'completed', completedAt: '2026-06-02T16:00:00.000Z' } as const;
    await renderScreen(JobDetailScreen, buildStartedJobRecords(completion));

    expect(screen.getByRole('checkbox', { name: /Rinse/ })).toBeDisabled();
  });
});

describe('rendering', () => {
  it('renders the ticked row and the progress once each, and nothing else', async () => {
    await renderScreen(JobDetailScreen, buildStartedJobRecords());
    const getRenderedTexts = recordRenderedTexts();

    await press(/Rinse/, 'checkbox');

    expect(getRenderedTexts()).toEqual([
      '1/2',
      '1/2',
      'Rinse',
      expect.stringMatching(/^Test User · /),
      '1 of 2 steps',
      expect.stringMatching(/so far$/),
    ]);
  });

  it('renders nothing when a pull returns the same job', async () => {
    const fixture = buildStartedJobRecords();
    const pulledJob = { ...structuredClone(fixture.job), updatedAt: '2026-06-02T15:00:00.000Z' };
    let changes = {};
    const { runtime } = await renderScreen(JobDetailScreen, {
      ...fixture,
      fakeApi: () => ({ data: buildSyncPage({ changes }) }),
    });
    const getRenderedTexts = recordRenderedTexts();

    changes = { jobs: [pulledJob] };
    await act(() => runtime.sync.syncRecords());

    expect(getRenderedTexts()).toEqual([]);
  });
});

describe('a countdown', () => {
  it('is right after the app was in the background', async () => {
    const { stayInBackground } = await renderTimedStep();

    await stayInBackground(190_000);

    expect(screen.getByText('1:50')).toBeTruthy();
  });

  it('has ended when the app returns after its time', async () => {
    const { stayInBackground } = await renderTimedStep();

    await stayInBackground(301_000);

    expect(screen.getByText('Time’s up')).toBeTruthy();
  });

  it('returns to its full time when stopped', async () => {
    await renderTimedStep();

    await press(/Stop the timer/);

    expect(screen.getByRole('button', { name: 'Start the 5 min timer for step 1' })).toBeTruthy();
  });
});
