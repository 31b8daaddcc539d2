import { schoolParamsSchema } from '@bellpack/domain/api/endpoint';
import type { FastifyRequest } from 'fastify';

import type { AppContext, MemberContext, RequestContext, UserContext } from '../context';
import { commonMessages } from '../messages/common';
import { createSessionLookup, type SessionRecord } from '../services/accounts/sessionLookup';
import { ApiError } from './apiError';
import { parseInput } from './parseInput';
import { getRequestLanguage } from './requestLanguage';

export interface ContextByAccess {
  public: RequestContext;
  user: UserContext;
  member: MemberContext;
  admin: MemberContext;
}

/** Who may call a route. `member` and `admin` refer to the school in the `schoolId` path parameter. */
export type Access = keyof ContextByAccess;

/** For each access level, a function that returns the request's context or throws an ApiError. */
export type Authorizer = { [Level in Access]: (request: FastifyRequest) => Promise<ContextByAccess[Level]> };

export function createAuthorizer(appContext: AppContext): Authorizer {
  const findSession = createSessionLookup(appContext);

  function buildRequestContext(request: FastifyRequest): RequestContext {
    return { ...appContext, language: getRequestLanguage(request), ipAddress: request.ip };
  }

  async function requireSession(request: FastifyRequest, schoolId: string | null): Promise<SessionRecord> {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await findSession(token, schoolId));
    if (!session) throw new ApiError('unauthenticated', commonMessages.sessionEnded);
    return session;
  }

  async function authorizeUser(request: FastifyRequest): Promise<UserContext> {
    const { userId, sessionId } = await requireSession(request, null);
    return { ...buildRequestContext(request), userId, sessionId };
  }

  async function authorizeMember(request: FastifyRequest): Promise<MemberContext> {
    const { schoolId } = parseInput(schoolParamsSchema, request.params);
    const { userId, sessionId, membership, school } = await requireSession(request, schoolId);
    if (!membership || !school) throw new ApiError('forbidden', commonMessages.notMember);
    return { ...buildRequestContext(request), userId, sessionId, schoolId, ...membership, ...school };
  }

  async function authorizeAdmin(request: FastifyRequest): Promise<MemberContext> {
    const context = await authorizeMember(request);
    if (!context.roles.includes('admin')) throw new ApiError('forbidden', commonMessages.adminOnly);
    return context;
  }

  return {
    public: async (request) => buildRequestContext(request),
    user: authorizeUser,
    member: authorizeMember,
    admin: authorizeAdmin,
  };
}
