import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { OperatorCard } from '@/components/legal/OperatorCard';
import { Button, ListRow, Notice, RowGroup, Text } from '@/components/ui';
import { LEGAL_PAGES } from '@/constants/legal.gen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOperator } from '@/queries/legal/use-operator';
import { composeMail } from '@/services/mail.service';

/** Says how to reach the operator. It needs no account. */
export function ContactScreen() {
  const navigation = useAppNavigation();
  const { data: operator } = useOperator();

  return (
    <ScrollScreen
      header={<ScreenHeader title="Contact" />}
      footer={
        operator && <Button icon={Mail} label="Write to us" onPress={() => composeMail(operator.email)} />
      }
    >
      <Text color="foreground-muted">
        We’re glad to hear from you. To report a post or a member, choose Report in its menu, so that we see
        what you saw.
      </Text>
      <OperatorCard />
      <RowGroup>
        <ListRow
          icon={ShieldCheck}
          title={LEGAL_PAGES['child-safety'].title}
          onPress={() => navigation.navigate('Legal', { page: 'child-safety' })}
        />
      </RowGroup>
      <Notice
        tone="accent"
        icon={Phone}
        title="In an emergency, call 112."
        message="We can’t give medical or legal advice."
      />
    </ScrollScreen>
  );
}
