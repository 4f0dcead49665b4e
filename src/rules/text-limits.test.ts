import { expect, test } from 'vitest';
import { FEEDBACK_LIMIT, lengthFault } from './text-limits';

test.each([
  ['nothing', '', 'Write at least 20 characters'],
  ['19 letters padded with spaces', `  ${'a'.repeat(19)}\n `, 'Write at least 20 characters'],
  ['ten emoji', '👍'.repeat(10), 'Write at least 20 characters'],
  ['20 letters', 'a'.repeat(20), null],
  ['2,000 emoji and a line break', `${'👍'.repeat(2000)}\n`, null],
  ['2,001 letters', 'a'.repeat(2001), 'Shorten this to 2000 characters'],
])('feedback of %s', (_name, text, fault) => {
  expect(lengthFault(text, FEEDBACK_LIMIT)).toBe(fault);
});
