import { expect, test } from 'vitest';
import { causesOf } from './failure-causes';

const because = (cause) => new Error('failed', { cause });

test('a name with several addresses, all closed, has only a code', () => {
  const refusals = Object.assign(new AggregateError([]), { code: 'ECONNREFUSED' });
  expect(causesOf(because(refusals))).toEqual(['failed', 'ECONNREFUSED']);
});

test.each([
  ['a reply', { body: { access_token: 'secret', id_token: 'secret' } }],
  ["the callback's query", new URLSearchParams({ code: 'secret' })],
  ['text that is not JSON', new SyntaxError('Unexpected token, "token=secret" is not valid JSON')],
  ['an ID token', 'secret'],
])('%s stays out of the log', (_name, cause) => {
  expect(causesOf(because(cause))).toEqual(['failed']);
});
