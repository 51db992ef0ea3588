import { sessionTitleSchema } from './sessionTitle';

test('replaces pasted line breaks and trims the title', () => {
  expect(sessionTitleSchema.parse('  Evening\r\nrace\t')).toBe('Evening race');
});

test('counts an emoji as one character', () => {
  expect(sessionTitleSchema.safeParse('🪁'.repeat(60)).success).toBe(true);
});

test.each(['x'.repeat(61), '   '])('rejects the title "%s"', (title) => {
  expect(sessionTitleSchema.safeParse(title).success).toBe(false);
});
