import { z } from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'Enter an email address like you@example.com.');

export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/\D/g, ''))
  .length(6, 'Enter the 6 digits from the email.');

export const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');
