import { buildJoinLink, type JoinLinkParams } from '@bellpack/domain/links/joinLink';

import { parseJoinLink } from './parseJoinLink';

it('parses the result of buildJoinLink', () => {
  const params: JoinLinkParams = { code: 'ABC234', role: 'student', studentNumber: '00 1&2+3' };

  expect(parseJoinLink(buildJoinLink(params))).toEqual(params);
});

it('omits a role that a join code cannot grant', () => {
  expect(parseJoinLink('bellpack://join?code=ABC234&role=admin')).toEqual({ code: 'ABC234' });
});

it('returns null for another path', () => {
  expect(parseJoinLink('bellpack://joined?code=ABC234')).toBeNull();
});
