import { validateProfileName } from '@/lib/planning/profileName';

describe('validateProfileName', () => {
  it('accepts 30 characters', () => {
    expect(validateProfileName('a'.repeat(30), [])).toBeNull();
  });

  it.each([
    ['', 'required'],
    ['a'.repeat(31), 'tooLong'],
    ['FAMÍLIA', 'taken'],
  ])('rejects "%s" as %s', (name, expectedError) => {
    expect(validateProfileName(name, ['Família'])).toBe(expectedError);
  });
});
