import type { StaticScreenProps } from '@react-navigation/native';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { OperatorCard } from '@/components/legal/OperatorCard';
import { Markdown } from '@/components/ui/Markdown';
import { LEGAL_PAGES } from '@/constants/legal.gen';

/** Shows a bundled legal page, which needs neither an account nor a connection. */
export function LegalScreen({ route }: StaticScreenProps<{ page: keyof typeof LEGAL_PAGES }>) {
  const { title, body } = LEGAL_PAGES[route.params.page];

  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <Markdown>{body}</Markdown>
      <OperatorCard />
    </ScrollScreen>
  );
}
