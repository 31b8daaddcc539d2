import { slipEndpoints } from '@bellpack/domain/api/slips';

import { defineRoute } from '../http/route';

export const slipRoutes = [
  defineRoute('admin', slipEndpoints.createSlips, async (context, { body }) => {
    // pdfkit is slow to load, and only this route needs it.
    const { createSlipsPdf } = await import('../services/slips/createSlipsPdf');
    return createSlipsPdf(context, body);
  }),
];
