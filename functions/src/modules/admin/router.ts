import {
  announcementInputSchema,
  announcementReferenceSchema,
} from '@liftgate/domain/announcements';
import {
  applicationReferenceSchema,
  communitySettingsSchema,
  inviteCodeRotationSchema,
  memberReferenceSchema,
  rejectionSchema,
  suspensionSchema,
} from '@liftgate/domain/community-inputs';
import { reportResolutionSchema } from '@liftgate/domain/reports';
import { safetyInputSchema } from '@liftgate/domain/safety-settings';

import { adminProcedure, createRouter } from '../../api/trpc';
import { postAnnouncement } from '../announcements/post-announcement';
import { removeAnnouncement } from '../announcements/remove-announcement';
import { decideLicence } from '../licences/decide-licence';
import { revokeLicence } from '../licences/revoke-licence';
import { resolveReport } from '../reports/resolve-report';
import { changeRole } from './change-role';
import { decideApplication } from './decide-application';
import { reinstateMember } from './reinstate-member';
import { rotateInviteCode } from './rotate-invite-code';
import { suspendMember } from './suspend-member';
import { updateSafetySettings } from './update-safety-settings';
import { updateSettings } from './update-settings';

export const adminRouter = createRouter({
  approveApplication: adminProcedure
    .input(applicationReferenceSchema)
    .mutation(({ ctx, input }) =>
      decideApplication(ctx, input, { status: 'approved', rejectReason: null }),
    ),
  rejectApplication: adminProcedure
    .input(rejectionSchema)
    .mutation(({ ctx, input }) =>
      decideApplication(ctx, input, { status: 'rejected', rejectReason: input.reason }),
    ),
  approveLicence: adminProcedure
    .input(applicationReferenceSchema)
    .mutation(({ ctx, input }) =>
      decideLicence(ctx, input, { status: 'approved', rejectReason: null }),
    ),
  rejectLicence: adminProcedure
    .input(rejectionSchema)
    .mutation(({ ctx, input }) =>
      decideLicence(ctx, input, { status: 'rejected', rejectReason: input.reason }),
    ),
  revokeLicence: adminProcedure
    .input(rejectionSchema)
    .mutation(({ ctx, input }) => revokeLicence(ctx, input)),
  resolveReport: adminProcedure
    .input(reportResolutionSchema)
    .mutation(({ ctx, input }) => resolveReport(ctx, input)),
  promoteMember: adminProcedure
    .input(memberReferenceSchema)
    .mutation(({ ctx, input }) => changeRole(ctx, input.userId, 'admin')),
  demoteMember: adminProcedure
    .input(memberReferenceSchema)
    .mutation(({ ctx, input }) => changeRole(ctx, input.userId, 'member')),
  suspendMember: adminProcedure
    .input(suspensionSchema)
    .mutation(({ ctx, input }) => suspendMember(ctx, input)),
  reinstateMember: adminProcedure
    .input(memberReferenceSchema)
    .mutation(({ ctx, input }) => reinstateMember(ctx, input.userId)),
  postAnnouncement: adminProcedure
    .input(announcementInputSchema)
    .mutation(({ ctx, input }) => postAnnouncement(ctx, input)),
  removeAnnouncement: adminProcedure
    .input(announcementReferenceSchema)
    .mutation(({ ctx, input }) => removeAnnouncement(ctx, input.announcementId)),
  updateSettings: adminProcedure
    .input(communitySettingsSchema.partial())
    .mutation(({ ctx, input }) => updateSettings(ctx, input)),
  updateSafetySettings: adminProcedure
    .input(safetyInputSchema.partial())
    .mutation(({ ctx, input }) => updateSafetySettings(ctx, input)),
  rotateInviteCode: adminProcedure
    .input(inviteCodeRotationSchema)
    .mutation(({ ctx, input }) => rotateInviteCode(ctx, input.currentCode)),
});
