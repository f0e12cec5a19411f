import {
  displayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_USERNAME_LENGTH,
  MIN_USERNAME_LENGTH,
  usernameSchema,
} from '@edgemark/domain';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

export function getEmailError(text: string): string | undefined {
  if (text.trim() === '') return 'Type your email address.';
  return z.email().safeParse(normalizeEmail(text)).success
    ? undefined
    : 'That does not look like an email address.';
}

export function getPasswordError(password: string, minLength = 1): string | undefined {
  if (password === '') return 'Type your password.';
  return password.length < minLength ? `Use at least ${minLength} characters.` : undefined;
}

export function getUsernameError(text: string): string | undefined {
  const issues = usernameSchema.safeParse(text).error?.issues;
  if (!issues) return undefined;
  const hasInvalidCharacter = issues.some(({ code }) => code === 'invalid_format');
  return hasInvalidCharacter
    ? 'Use only the letters a to z, numbers and _, with no spaces.'
    : `Use ${MIN_USERNAME_LENGTH} to ${MAX_USERNAME_LENGTH} characters.`;
}

export function getDisplayNameError(text: string): string | undefined {
  if (text.trim() === '') return 'Type your name.';
  return displayNameSchema.safeParse(text).success
    ? undefined
    : `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`;
}
