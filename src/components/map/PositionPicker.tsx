import { useIsFocused } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { View } from 'react-native';

import { KeyboardScreen, ScreenHeader } from '@/components/containers';
import { Button, Notice, TextField } from '@/components/ui';
import { MAP_ZOOM } from '@/constants/map';
import { useBackHandler } from '@/hooks/navigation/use-back-handler';
import { useMapStatus } from '@/hooks/spot/use-map-status';
import { formatCoordinates, parseCoordinates, type Coordinates } from '@/utils/spot/geo';
import type { MapCamera } from '@/utils/spot/map-camera';

import { BaseMap } from './BaseMap';
import { LocateButton } from './LocateButton';
import { PinSymbol } from './markers';

interface PositionPickerProps {
  initialCamera: MapCamera;
  onPick: (position: Coordinates) => void;
  onCancel: () => void;
}

/** A full screen that picks a position by moving the map, by the phone's location or by typed coordinates. */
export function PositionPicker({ initialCamera, onPick, onCancel }: PositionPickerProps) {
  const { isAvailable, loadProps } = useMapStatus();
  const [target, setTarget] = useState(initialCamera);
  const [centerText, setCenterText] = useState(formatCoordinates(initialCamera.center));
  const [typedText, setTypedText] = useState<string>();
  const [refusedText, setRefusedText] = useState<string>();
  const text = typedText ?? (isAvailable ? centerText : '');
  useBackHandler(useIsFocused(), onCancel);

  function followCamera({ center }: MapCamera) {
    if (formatCoordinates(center) === centerText) return;
    setCenterText(formatCoordinates(center));
    setTypedText(undefined);
  }

  function moveToPosition(center: Coordinates) {
    setTypedText(formatCoordinates(center));
    setTarget({ center, zoom: MAP_ZOOM.spot });
  }

  function submitText(onValid: (position: Coordinates) => void) {
    const position = parseCoordinates(text);
    if (position) onValid(position);
    else setRefusedText(text);
  }

  return (
    <KeyboardScreen
      header={<ScreenHeader title="Where is it?" onBack={onCancel} />}
      footer={
        <>
          <TextField
            label="Coordinates"
            value={text}
            hint={isAvailable ? 'Move the map until the pin is on your spot.' : 'Latitude, then longitude.'}
            error={text === refusedText ? 'Enter two numbers, like 52.52, 13.405.' : undefined}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
            onChangeText={setTypedText}
            onSubmitEditing={() => submitText(moveToPosition)}
          />
          <Button label="Use this position" onPress={() => submitText(onPick)} />
        </>
      }
    >
      {isAvailable ? (
        <>
          <BaseMap {...loadProps} target={target} onCameraChange={followCamera} />
          <CenterPin />
        </>
      ) : (
        <Notice
          icon={MapPinOff}
          title="The map isn’t available."
          message="Use your location, or enter coordinates."
          className="mx-4"
        />
      )}
      <View className="absolute bottom-4 right-4">
        <LocateButton onLocate={moveToPosition} />
      </View>
    </KeyboardScreen>
  );
}

function CenterPin() {
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-1/2 -mb-1 items-center">
      <PinSymbol type="community" isLarge />
      <View className="h-4 w-0.5 bg-foreground" />
      <View className="h-2 w-2 rounded-full bg-foreground" />
    </View>
  );
}
