import Mail from 'lucide-react-native/icons/mail';
import PenLine from 'lucide-react-native/icons/pen-line';
import Store from 'lucide-react-native/icons/store';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { RowSkeleton } from '@/components/skeleton';
import { Button, Card, ListRow, Text } from '@/components/ui';
import { useOperator } from '@/queries/legal/use-operator';
import { composeMail } from '@/services/mail.service';
import { useMe } from '@/stores/session.store';

const applications = [
  {
    label: { icon: PenLine, title: 'Author', subtitle: 'Write articles and recipes' },
    instructions:
      'Tell us what you know well, and add a sample with its sources. Our editors review every piece.',
    buttonLabel: 'Apply as an author',
  },
  {
    label: { icon: Store, title: 'Brand', subtitle: 'Show products and add your shop' },
    instructions:
      'Send us your company’s name, website and trade register number. Cannabis itself can’t be advertised or sold here.',
    buttonLabel: 'Apply as a brand',
  },
];

/** Explains how to apply for the author or the brand role. */
export function RoleApplicationScreen() {
  const { handle } = useMe();
  const query = useOperator();

  return (
    <ScrollScreen header={<ScreenHeader title="Authors and brands" />}>
      <QueryView query={query} skeleton={<RowSkeleton rowCount={2} />}>
        {({ email }) => (
          <>
            <Text selectable color="foreground-muted">
              To apply, write to <Text variant="bodyStrong">{email}</Text> with your handle. You’ll get a
              notification once the role is yours.
            </Text>
            {applications.map(({ label, instructions, buttonLabel }) => (
              <Card key={label.title} className="gap-1.5 pt-1.5">
                <ListRow {...label} />
                <Text className="mb-2">{instructions}</Text>
                <Button
                  variant="outline"
                  icon={Mail}
                  label={buttonLabel}
                  onPress={() => composeMail(email, `${label.title} application from @${handle}`)}
                />
              </Card>
            ))}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
