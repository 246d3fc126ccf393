import { useIsFocused } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useRef, useState } from 'react';

import { getAdapters } from '@/adapters';
import { ScreenHeader, ScrollScreen } from '@/components/containers';
import { Viewfinder } from '@/components/invite/Viewfinder';
import { Button, EmptyState, IconButton, PermissionState } from '@/components/ui';
import { useCameraPermission } from '@/hooks/media/use-camera-permission';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useShareInviteLink } from '@/queries/invite/use-invite';
import { parseInviteCode } from '@/utils/people/invite-code';

function CodeReader() {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isGranted = useCameraPermission();
  const { shareInviteLink } = useShareInviteLink();
  const [hasForeignCode, setHasForeignCode] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const hasHandledScan = useRef(false);
  const { scanner, system } = getAdapters();
  const fallbackProps = {
    icon: CameraOff,
    secondaryAction: { label: 'Share invite link', onPress: shareInviteLink },
    className: 'py-4',
  };

  function handleScan(payload: string) {
    if (hasHandledScan.current) return;
    const code = parseInviteCode(payload);
    if (!code) return setHasForeignCode(true);
    hasHandledScan.current = true;
    void selectionAsync();
    navigation.replace('Invitation', { code, source: 'qr' });
  }

  if (isGranted === false)
    return (
      <PermissionState
        {...fallbackProps}
        title="Camera access is off"
        message="Sepal needs the camera to read a friend’s code. Nothing is recorded. You can also connect with a link."
        onOpenSettings={() => void system.openSettings()}
      />
    );
  if (hasCameraFailed)
    return (
      <EmptyState
        {...fallbackProps}
        title="The camera didn’t start"
        message="Another app may be using it. You can also connect with a link."
        action={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
      />
    );
  return (
    <Viewfinder hasForeignCode={hasForeignCode}>
      {isGranted && isFocused && (
        <scanner.Preview onScan={handleScan} onError={() => setHasCameraFailed(true)} />
      )}
    </Viewfinder>
  );
}

/** Scans a member's QR code and opens their invitation. */
export function ScannerScreen() {
  const navigation = useAppNavigation();

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Scan a code"
          actions={<IconButton icon={QrCode} label="My code" onPress={() => navigation.replace('MyCode')} />}
        />
      }
      footer={
        <Button
          label="Paste a code or link"
          icon={ClipboardPaste}
          variant="soft"
          onPress={() => navigation.navigate('PasteCode')}
        />
      }
    >
      <CodeReader />
    </ScrollScreen>
  );
}
