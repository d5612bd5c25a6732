import { feedback } from './feedback';

jest.mock('expo-crypto', () => ({
  randomUUID: jest.fn().mockReturnValueOnce('tag-1').mockReturnValueOnce('tag-2'),
}));
jest.mock('expo-haptics', () => ({ selectionAsync: () => Promise.reject('No vibrator') }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const { deactivateKeepAwake } = jest.requireMock('expo-keep-awake');

it("releases only the caller's own keep-awake tag", () => {
  const releaseFirstTag = feedback.keepScreenAwake();
  feedback.keepScreenAwake();

  releaseFirstTag();

  expect(deactivateKeepAwake.mock.calls).toEqual([['tag-1']]);
});

it('logs a failed haptic instead of throwing', async () => {
  const warning = new Promise((resolve) => jest.spyOn(console, 'warn').mockImplementation(resolve));

  feedback.playHaptic('selection');

  expect(await warning).toBe('No vibrator');
});
