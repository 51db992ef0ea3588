import { displayNameField, emailField, newPasswordField } from './accountFields';

test.each(['Ana', '山田太', '🪁'.repeat(24), '<b>Rider</b>'])('accepts the name %s', (name) => {
  expect(displayNameField.safeParse(name).success).toBe(true);
});

test.each(['Al', '  Al  ', 'a'.repeat(25), 'Ma\tra'])('refuses the name %j', (name) => {
  expect(displayNameField.safeParse(name).success).toBe(false);
});

test('trims an e-mail address', () => {
  expect(emailField.parse(' Mara@Example.com ')).toBe('Mara@Example.com');
});

test('keeps the spaces of a password', () => {
  expect(newPasswordField.parse(' wind and waves ')).toBe(' wind and waves ');
});
