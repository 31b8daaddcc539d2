import { authEndpoints } from '@bellpack/domain/api/auth';

import { defineRoute } from '../http/route';
import { endSession } from '../services/accounts/sessions';

export const authRoutes = [defineRoute('user', authEndpoints.signOut, endSession)];
