interface RateLimitRule {
  maxCount: number;
  windowMinutes: number;
}

/**
 * A whole school shares one IP address, so a limit by IP address alone is above a school's first-day volume.
 * A limit by target is above the matching limit by account, so one account cannot lock out another.
 */
export const RATE_LIMIT_RULES = {
  signUpsByIpAddress: { maxCount: 10_000, windowMinutes: 60 },
  signInFailuresByAccountAndIpAddress: { maxCount: 10, windowMinutes: 15 },
  signInFailuresByIpAddress: { maxCount: 5_000, windowMinutes: 15 },
  passwordFailuresByAccount: { maxCount: 10, windowMinutes: 15 },
  resetFailuresByIpAddress: { maxCount: 5_000, windowMinutes: 60 },
  codeFailuresByAccount: { maxCount: 10, windowMinutes: 15 },
  joinsByAccount: { maxCount: 10, windowMinutes: 15 },
  joinsByIpAddress: { maxCount: 10_000, windowMinutes: 60 },
  claimFailuresByTarget: { maxCount: 30, windowMinutes: 15 },
  resetMailByTarget: { maxCount: 5, windowMinutes: 60 },
  resetMailByIpAddress: { maxCount: 3_000, windowMinutes: 60 },
  verificationMailByAccount: { maxCount: 5, windowMinutes: 60 },
  claimMailByAccount: { maxCount: 5, windowMinutes: 60 },
  claimMailByTarget: { maxCount: 10, windowMinutes: 60 },
  clubMessagesByAccount: { maxCount: 20, windowMinutes: 60 },
  clubStaffRepliesByAccount: { maxCount: 200, windowMinutes: 60 },
  feedbackByAccount: { maxCount: 10, windowMinutes: 60 },
  feedbackByIpAddress: { maxCount: 300, windowMinutes: 60 },
} satisfies Record<string, RateLimitRule>;

export type RateLimitName = keyof typeof RATE_LIMIT_RULES;
