import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, text } from '../schemas/fields';
import { done, type RouteTable } from './route';

export const email = text(254)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, 'Must be an e-mail address');

const password = z
  .string()
  .max(LIMITS.passwordMaxLength, `Must be at most ${LIMITS.passwordMaxLength} characters`);
export const newPassword = password.min(
  LIMITS.passwordMinLength,
  `Must be at least ${LIMITS.passwordMinLength} characters`,
);

export const credentials = z.object({ email, password: password.min(1, 'Enter the password') });
export const passwordChange = z.object({
  currentPassword: password.min(1, 'Enter the password'),
  newPassword,
});

const signedIn = z.object({ token: z.string(), timer: z.object({ id, email: z.string() }) });
export type SignedIn = z.infer<typeof signedIn>;

export const authRoutes = {
  'POST /auth/login': { summary: 'Sign in', access: 'public', body: credentials, answer: signedIn },
  'POST /auth/logout': { summary: 'End this token', access: 'timer', answer: done },
  'POST /auth/password': {
    summary: 'Change the password. Every token ends, and the answer holds a new one',
    access: 'timer',
    body: passwordChange,
    answer: signedIn,
  },
} satisfies RouteTable;
