import { slipEndpoints } from '@bellpack/domain/api/slips';

import { defineRoute } from '../http/route';
import { createSlipsPdf } from '../services/slips/createSlipsPdf';

export const slipRoutes = [
  defineRoute('admin', slipEndpoints.createSlips, (context, { body }) => createSlipsPdf(context, body)),
];
