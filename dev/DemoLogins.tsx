import { useMutation, useQuery } from '@tanstack/react-query';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import PenLine from 'lucide-react-native/icons/pen-line';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';

import { Button } from '@/components/ui';
import type { LoginRequest, Role } from '@/dtos';
import { logIn } from '@/services/auth.service';
import { showErrorToast } from '@/services/error-toast';
import { sendRequest } from '@/services/http-client';
import { showActionSheet } from '@/stores/action-sheet.store';
import { signIn } from '@/stores/session.store';

interface DemoLogin extends LoginRequest {
  role: Role;
  displayName: string;
}

const ROLE_ICONS = { member: UserRound, author: PenLine, brand: Store, moderator: Shield };

/** A button for the welcome screen that signs in as one of the dev server's demo accounts. */
export function DemoLogins() {
  const { data: logins } = useQuery({
    queryKey: ['demo-logins'],
    queryFn: () => sendRequest<DemoLogin[]>({ method: 'get', url: '/dev/logins' }),
    // The dev server may still be seeding when the app opens.
    retry: true,
  });
  const { mutate: signInAs, isPending } = useMutation({
    mutationFn: async ({ email, password }: DemoLogin) => signIn(await logIn({ email, password })),
    onError: showErrorToast,
  });

  if (!logins?.length) return null;

  const actions = logins.map((login) => ({
    label: `${login.displayName} · ${login.role}`,
    icon: ROLE_ICONS[login.role],
    onPress: () => signInAs(login),
  }));
  return (
    <Button
      compact
      label="Demo logins"
      icon={FlaskConical}
      variant="onPictureOutline"
      loading={isPending}
      onPress={() => showActionSheet({ title: 'Sign in as', actions })}
    />
  );
}
