import { string } from 'yup';

const MAX_NAME_LENGTH = 80;

/** The name of a property, a pool or a user. */
export const nameSchema = string()
  .trim()
  .required('Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
