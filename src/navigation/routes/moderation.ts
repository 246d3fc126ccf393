import { AccountStatusScreen } from '@/screens/moderation/AccountStatusScreen';
import { ModerationCaseScreen } from '@/screens/moderation/ModerationCaseScreen';
import { ModerationNoticeScreen } from '@/screens/moderation/ModerationNoticeScreen';
import { ModerationQueueScreen } from '@/screens/moderation/ModerationQueueScreen';
import { RoleApplicationScreen } from '@/screens/moderation/RoleApplicationScreen';
import { SuspensionScreen } from '@/screens/moderation/SuspensionScreen';

const noticeRoutes = {
  AccountStatus: { screen: AccountStatusScreen },
  ModerationNotice: { screen: ModerationNoticeScreen },
};

/** The routes of a member's notices, of role applications and of the moderators' queue. */
export const moderationRoutes = {
  ...noticeRoutes,
  RoleApplication: { screen: RoleApplicationScreen },
  ModerationQueue: { screen: ModerationQueueScreen },
  ModerationCase: { screen: ModerationCaseScreen },
};

/** The routes of a suspended account; the first one opens at launch. */
export const suspendedRoutes = {
  Suspension: { screen: SuspensionScreen },
  ...noticeRoutes,
};
