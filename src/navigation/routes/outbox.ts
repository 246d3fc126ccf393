import { OutboxScreen } from '@/screens/outbox/OutboxScreen';

/** The route of the list of unsent items. */
export const outboxRoutes = {
  Outbox: { screen: OutboxScreen, linking: 'outbox' },
};
