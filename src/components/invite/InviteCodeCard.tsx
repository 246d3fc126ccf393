import { format } from 'date-fns/format';
import { isPast } from 'date-fns/isPast';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Avatar, Card, Text } from '@/components/ui';
import type { Invite } from '@/dtos';
import { useMe } from '@/stores/session.store';
import { useThemeColors } from '@/theme';
import { pluralise } from '@/utils/format';

const QR_CODE_SIZE = 208;

/** The own invite link as a QR code, dark on white in both color schemes so that every camera reads it. */
export function InviteCodeCard({ invite: { url, expiresAt, uses } }: { invite: Invite }) {
  const { displayName, handle, avatarUrl } = useMe();
  const colors = useThemeColors();

  return (
    <Card className="mt-9 items-center pb-5">
      <View className="-mt-[52px] mb-1 rounded-full bg-surface p-1">
        <Avatar name={displayName} url={avatarUrl} size={68} />
      </View>
      <Text variant="heading" className="text-center">
        {displayName}
      </Text>
      <Text variant="small" color="foreground-muted">
        @{handle}
      </Text>
      <View accessible role="img" aria-label="Your QR code" className="my-2.5 rounded-card bg-on-picture p-5">
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          color={colors.picture}
          backgroundColor={colors['on-picture']}
        />
      </View>
      <Text variant="caption" color="foreground-muted" className="text-center">
        {isPast(expiresAt) ? 'Expired on' : 'Works until'} {format(expiresAt, 'd MMMM, HH:mm')}
        {uses > 0 && ` · Used ${pluralise(uses, 'time')}`}
      </Text>
    </Card>
  );
}
