import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '@test/press';
import { buildClient, buildJob, buildVehicle, USER_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import type { Job } from '@/backend/types';
import { JobsScreen } from './JobsScreen';

/** The evening of June 2 in the shop's time zone, America/Chicago. */
const NOW = '2026-06-03T02:00:00.000Z';

function buildModelJob(model: string, fields: Partial<Job>) {
  return buildJob({ vehicle: buildVehicle({ year: null, make: 'Make', model }), ...fields });
}

function renderJobs(jobs: Job[]) {
  return renderScreen(JobsScreen, { records: { jobs } });
}

function getRowTitles() {
  return screen.queryAllByText(/^Make /).map((title) => title.props.children);
}

beforeEach(() => jest.setSystemTime(new Date(NOW)));

describe('the jobs list', () => {
  const upcomingJobs = [
    buildModelJob('Tomorrow', { scheduledAt: '2026-06-03T15:00:00.000Z' }),
    buildModelJob('Morning', { scheduledAt: '2026-06-02T15:00:00.000Z' }),
    buildModelJob('Missed', { scheduledAt: '2026-06-01T15:00:00.000Z' }),
  ];

  it("puts overdue jobs first, then each day in the shop's time zone", async () => {
    await renderJobs(upcomingJobs);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Jobs', 'Overdue', 'Today', 'Tomorrow']);
  });

  it('shows the agenda of the day chosen in the week strip', async () => {
    await renderJobs(upcomingJobs);

    await press('Wednesday, June 3, 1 job', 'checkbox');

    expect(getRowTitles()).toEqual(['Make Tomorrow']);
  });

  it("opens on today's jobs, started or not, when the dashboard asks", async () => {
    const startedJob = buildModelJob('Started', { status: 'in_progress', scheduledAt: NOW });
    const records = { jobs: [...upcomingJobs, startedJob] };

    await renderScreen(JobsScreen, { records, params: { view: 'today' } });

    expect(getRowTitles()).toEqual(['Make Missed', 'Make Morning', 'Make Started']);
  });

  it('lists started jobs under In progress', async () => {
    await renderJobs([...upcomingJobs, buildModelJob('Started', { status: 'in_progress' })]);

    await press('In progress, 1', 'radio');

    expect(getRowTitles()).toEqual(['Make Started']);
  });

  it('lists cancelled jobs apart from completed ones', async () => {
    await renderJobs([
      buildModelJob('Done', { status: 'completed', completedAt: NOW }),
      buildModelJob('Dropped', { status: 'cancelled', cancelledAt: NOW }),
    ]);

    await press('Completed', 'radio');
    await press('Cancelled', 'radio');

    expect(getRowTitles()).toEqual(['Make Dropped']);
  });

  it('loads one page of a long history into memory', async () => {
    const jobs = Array.from({ length: 100 }, (_, index) =>
      buildJob({ status: 'completed', completedAt: new Date(index * 1000).toISOString() }),
    );
    const { getReplica } = await renderJobs(jobs);

    await press('Completed', 'radio');

    expect(getReplica().jobs.size).toBe(30);
  });

  it('unassigns a job from the actions of its row', async () => {
    const { getMutations } = await renderJobs([buildModelJob('Mine', { assigneeId: USER_ID })]);

    fireEvent(screen.getByText('Make Mine'), 'longPress');
    await press('Reschedule or assign');
    await press('Unassigned', 'radio');
    await press('Save');

    expect(getMutations()).toMatchObject([{ payload: { changes: { assigneeId: null } } }]);
  });

  it('shows a detailer no prices and no way to book', async () => {
    await renderScreen(JobsScreen, { role: 'detailer', records: { jobs: upcomingJobs } });

    expect(screen.queryByText(/\$/)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Book a job' })).toBeNull();
  });
});

describe('the jobs search', () => {
  async function searchJobs(query: string) {
    fireEvent.changeText(screen.getByRole('searchbox'), query);
    await screen.findAllByText(/^Make /);
  }

  it("finds a client's job of another status than the open tab", async () => {
    const client = buildClient({ name: 'Wren Walker' });
    await renderJobs([
      buildModelJob('Started', { client, status: 'in_progress' }),
      buildModelJob('Other', {}),
    ]);

    await searchJobs('wren');

    expect(getRowTitles()).toEqual(['Make Started']);
  });

  it('finds by plate a job that is older than the loaded history', async () => {
    const vehicle = buildVehicle({ year: null, make: 'Make', model: 'Oldest', plate: 'KX 204' });
    await renderJobs([
      buildJob({ vehicle, status: 'completed', completedAt: '2020-01-01T15:00:00.000Z' }),
      ...Array.from({ length: 40 }, () => buildJob({ status: 'completed', completedAt: NOW })),
    ]);

    await searchJobs('kx 204');

    expect(getRowTitles()).toEqual(['Make Oldest']);
  });
});
