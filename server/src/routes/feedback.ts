import { feedbackEndpoints } from '@bellpack/domain/api/feedback';

import { defineRoute } from '../http/route';
import { createFeedback } from '../services/feedback/createFeedback';

export const feedbackRoutes = [
  defineRoute('user', feedbackEndpoints.createFeedback, (context, { body }) => createFeedback(context, body)),
];
