import { string } from 'yup';

const INVALID_EMAIL = 'Enter an email address, like name@company.com';

export const emailSchema = string()
  .trim()
  .required(INVALID_EMAIL)
  .max(254, INVALID_EMAIL)
  .email(INVALID_EMAIL)
  // Yup accepts a domain without a dot, which no mail can reach.
  .matches(/@.+\..+/, INVALID_EMAIL);
