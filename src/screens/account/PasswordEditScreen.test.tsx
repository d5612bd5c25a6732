import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProblemReply, buildSyncPage, type FakeReply } from '@test/createTestRuntime';
import { press } from '@test/press';
import { renderScreen } from '@test/renderScreen';
import { useSession } from '@/hooks/useSession';
import { PasswordEditScreen } from './PasswordEditScreen';

/** The screen reads `hasPassword` once, so it mounts after the test has set it. */
function ScreenWithPassword() {
  return useSession().account?.user.hasPassword ? <PasswordEditScreen /> : null;
}

async function renderPasswordChange(passwordReply: FakeReply) {
  const sentBodies: unknown[] = [];
  const view = await renderScreen(ScreenWithPassword, {
    fakeApi({ url, data }) {
      if (url === '/sync') return { data: buildSyncPage() };
      if (url === '/auth/code') return { data: { resendAfterSeconds: 60 } };
      if (url !== '/auth/password') return undefined;
      sentBodies.push(JSON.parse(data));
      return passwordReply;
    },
  });
  act(() =>
    view.runtime.session.store.setState(({ account }) => ({
      account: account && { ...account, user: { ...account.user, hasPassword: true } },
    })),
  );
  fireEvent.changeText(screen.getByLabelText('New password'), 'clay bar and wax');
  return { ...view, sentBodies };
}

it('stays open and says so when the current password is wrong', async () => {
  const { isClosed } = await renderPasswordChange(buildProblemReply(400, 'password_incorrect'));

  fireEvent.changeText(screen.getByLabelText('Current password'), 'not the password');
  await press('Save');

  expect(await screen.findByText(/^Password incorrect/)).toBeOnTheScreen();
  expect(isClosed()).toBe(false);
});

it('sends an emailed code in place of a forgotten password', async () => {
  const { isClosed, sentBodies } = await renderPasswordChange({ status: 204 });

  await press('Forgot it? Email me a code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await press('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(sentBodies).toEqual([{ password: 'clay bar and wax', code: '123456' }]);
});
