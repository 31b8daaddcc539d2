import { z } from 'zod';

import { createCodeSchema } from '../models/codes';
import { emailSchema } from '../models/primitives';
import { accountSchema } from '../models/syncData';
import { type EndpointGroup, successSchema } from './endpoint';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 30;

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
const emailCodeSchema = createCodeSchema(EMAIL_CODE_LENGTH);

export const signInInputSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const signUpInputSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export type Credentials = z.infer<typeof signInInputSchema>;

export const resetRequestInputSchema = z.object({ email: emailSchema });

export const passwordResetInputSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordResetInput = z.infer<typeof passwordResetInputSchema>;

export const emailVerificationInputSchema = z.object({ code: emailCodeSchema });
export type EmailVerificationInput = z.infer<typeof emailVerificationInputSchema>;

export const passwordChangeInputSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChangeInput = z.infer<typeof passwordChangeInputSchema>;

export const accountDeletionInputSchema = z.object({
  currentPassword: currentPasswordSchema,
  /** While false, a school's last admin is refused with `invalid_state` and a warning to confirm. */
  isLastAdminConfirmed: z.boolean().default(false),
});
export type AccountDeletionInput = z.infer<typeof accountDeletionInputSchema>;

const newSessionSchema = z.object({ token: z.string(), account: accountSchema });
export type NewSession = z.infer<typeof newSessionSchema>;

export const authEndpoints = {
  signUp: {
    method: 'POST',
    path: '/v1/auth/sign-up',
    summary: 'Create an account and start a session',
    body: signUpInputSchema,
    response: newSessionSchema,
  },
  signIn: {
    method: 'POST',
    path: '/v1/auth/sign-in',
    summary: 'Start a session',
    body: signInInputSchema,
    response: newSessionSchema,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/v1/auth/password-reset-requests',
    summary: 'Mail a reset code; the response is the same whether or not the account exists',
    body: resetRequestInputSchema,
    response: successSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/v1/auth/password-reset',
    summary: 'Set the password with a mailed code, end every session and start a new one',
    body: passwordResetInputSchema,
    response: newSessionSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/v1/me/session',
    summary: 'End the session and its push registration',
    response: successSchema,
  },
  requestEmailVerification: {
    method: 'POST',
    path: '/v1/me/email-verification-requests',
    summary: 'Mail a verification code',
    response: successSchema,
  },
  verifyEmail: {
    method: 'POST',
    path: '/v1/me/email-verification',
    summary: 'Verify the address with a mailed code',
    body: emailVerificationInputSchema,
    response: successSchema,
  },
  changePassword: {
    method: 'PUT',
    path: '/v1/me/password',
    summary: 'Change the password and end every other session',
    body: passwordChangeInputSchema,
    response: successSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/v1/me/deletion',
    summary: 'Delete the account and everything that it owns',
    body: accountDeletionInputSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
