import type { StaticScreenProps } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';

import { QueryView, ScreenHeader, ScrollScreen } from '@/components/containers';
import { Invitation } from '@/components/invite/Invitation';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { EmptyState, type EmptyStateProps } from '@/components/ui';
import type { InviteSource } from '@/dtos';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useInviteOwner } from '@/queries/invite/use-invite';
import { isApiError } from '@/services/api-error';

const UNKNOWN_CODE = {
  icon: SearchX,
  title: 'We don’t know this code',
  message: 'It may be mistyped or no longer in use. Ask your friend to send it again.',
};

const REFUSALS_BY_ERROR_CODE: Partial<Record<string, EmptyStateProps>> = {
  invite_unknown: UNKNOWN_CODE,
  invite_own: {
    icon: QrCode,
    title: 'That’s your own code',
    message: 'It works. Show it to a friend, or scan theirs.',
  },
  invite_expired: {
    icon: Clock,
    title: 'This invitation has expired',
    message: 'A code works for 7 days, or until it’s renewed. Ask your friend for a new one.',
  },
};

const skeleton = (
  <SkeletonGroup className="items-center gap-4 pt-32">
    <Skeleton className="h-[104px] w-56 rounded-full" />
    <Skeleton className="h-7 w-3/4" />
    <Skeleton className="h-4 w-1/2" />
  </SkeletonGroup>
);

function Refusal(props: EmptyStateProps) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: 'Scan a code', icon: ScanLine, onPress: () => navigation.popTo('Scanner') }}
      secondaryAction={{ label: 'Find people', onPress: () => navigation.popTo('FindPeople') }}
    />
  );
}

/** Asks for confirmation of a scanned, pasted or linked invite code, or explains why it does not work. */
export function InvitationScreen({ route }: StaticScreenProps<{ code: string; source: InviteSource }>) {
  const { code, source } = route.params;
  const query = useInviteOwner(code);
  const refusal = isApiError(query.error) ? REFUSALS_BY_ERROR_CODE[query.error.code] : undefined;

  return (
    <ScrollScreen header={<ScreenHeader title="Invitation" />}>
      {refusal ? (
        <Refusal {...refusal} />
      ) : (
        <QueryView query={query} skeleton={skeleton}>
          {(owner) =>
            owner ? (
              <Invitation key={code} owner={owner} code={code} source={source} />
            ) : (
              <Refusal {...UNKNOWN_CODE} />
            )
          }
        </QueryView>
      )}
    </ScrollScreen>
  );
}
