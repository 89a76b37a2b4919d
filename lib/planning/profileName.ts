import { MAX_PROFILE_NAME_LENGTH } from './records';

export type ProfileNameError = 'required' | 'tooLong' | 'taken';

/** `name` must be normalized. Names are unique, ignoring case, because reminders tell profiles apart by them. */
export function validateProfileName(
  name: string,
  takenNames: readonly string[],
): ProfileNameError | null {
  if (name === '') return 'required';
  if (name.length > MAX_PROFILE_NAME_LENGTH) return 'tooLong';
  const isTaken = takenNames.some((takenName) => takenName.toLowerCase() === name.toLowerCase());
  return isTaken ? 'taken' : null;
}
