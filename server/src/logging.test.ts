import { expect, it } from 'vitest';
import { describeError } from './logging.ts';

it('describes an error and its cause without their messages', () => {
  const error = new Error('params: Zoë\n    at Zoë Street', { cause: new TypeError('Zoë') });

  expect(JSON.stringify(describeError(error))).not.toContain('Zoë');
});
