import { reportSchema, reportTargetSchema } from '@liftgate/domain/reports';

import { createRouter, memberProcedure } from '../../api/trpc';
import { getReportRoute } from './read-report-route';
import { submitReport } from './submit-report';

export const reportsRouter = createRouter({
  getReportRoute: memberProcedure
    .input(reportTargetSchema)
    .query(({ ctx, input }) => getReportRoute(ctx, input)),
  submitReport: memberProcedure
    .input(reportSchema)
    .mutation(({ ctx, input }) => submitReport(ctx, input)),
});
