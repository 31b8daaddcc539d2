import { authEndpoints } from '@bellpack/domain/api/auth';

import { defineRoute } from '../http/route';
import { changePassword } from '../services/accounts/changePassword';
import { deleteAccount } from '../services/accounts/deleteAccount';
import { requestEmailVerification, verifyEmail } from '../services/accounts/emailVerification';
import { requestPasswordReset, resetPassword } from '../services/accounts/passwordReset';
import { endSession } from '../services/accounts/sessions';
import { signIn } from '../services/accounts/signIn';
import { signUp } from '../services/accounts/signUp';

export const authRoutes = [
  defineRoute('public', authEndpoints.signUp, (context, { body }) => signUp(context, body)),
  defineRoute('public', authEndpoints.signIn, (context, { body }) => signIn(context, body)),
  defineRoute('public', authEndpoints.requestPasswordReset, (context, { body }) =>
    requestPasswordReset(context, body.email),
  ),
  defineRoute('public', authEndpoints.resetPassword, (context, { body }) => resetPassword(context, body)),
  defineRoute('user', authEndpoints.signOut, endSession),
  defineRoute('user', authEndpoints.requestEmailVerification, requestEmailVerification),
  defineRoute('user', authEndpoints.verifyEmail, (context, { body }) => verifyEmail(context, body.code)),
  defineRoute('user', authEndpoints.changePassword, (context, { body }) => changePassword(context, body)),
  defineRoute('user', authEndpoints.deleteAccount, (context, { body }) => deleteAccount(context, body)),
];
