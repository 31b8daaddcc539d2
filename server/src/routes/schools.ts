import { schoolEndpoints } from '@bellpack/domain/api/schools';

import { defineRoute } from '../http/route';
import { getSetupChecklist } from '../services/schools/getSetupChecklist';
import { listAuditLog } from '../services/schools/listAuditLog';
import { getSchoolSettings, setSchoolLogo, updateSchoolSettings } from '../services/schools/schoolSettings';

export const schoolRoutes = [
  defineRoute('admin', schoolEndpoints.getSchoolSettings, getSchoolSettings),
  defineRoute('admin', schoolEndpoints.updateSchoolSettings, (context, { body }) =>
    updateSchoolSettings(context, body),
  ),
  defineRoute('admin', schoolEndpoints.setSchoolLogo, (context, { body }) => setSchoolLogo(context, body)),
  defineRoute('admin', schoolEndpoints.deleteSchoolLogo, (context) => setSchoolLogo(context, null)),
  defineRoute('admin', schoolEndpoints.getSetupChecklist, getSetupChecklist),
  defineRoute('admin', schoolEndpoints.listAuditLog, (context, { query }) => listAuditLog(context, query)),
];
