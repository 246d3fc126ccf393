import { settingsRoutes } from './accounts';
import { chatRoutes } from './chat';
import { composerRoutes } from './composer';
import { feedRoutes } from './feed';
import { journalRoutes } from './journal';
import { learnRoutes } from './learn';
import { moderationRoutes } from './moderation';
import { notificationRoutes } from './notifications';
import { outboxRoutes } from './outbox';
import { peopleRoutes } from './people';
import { privacyRoutes } from './privacy';
import { productRoutes } from './products';
import { quizRoutes } from './quiz';
import { spotRoutes } from './spots';
import { storyRoutes } from './stories';
import { writingRoutes } from './writing';

/** Every route that an onboarded member can open above the tabs. */
export const memberRoutes = {
  ...chatRoutes,
  ...composerRoutes,
  ...feedRoutes,
  ...journalRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...learnRoutes,
  ...outboxRoutes,
  ...peopleRoutes,
  ...privacyRoutes,
  ...productRoutes,
  ...quizRoutes,
  ...settingsRoutes,
  ...spotRoutes,
  ...storyRoutes,
  ...writingRoutes,
};
