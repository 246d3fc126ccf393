import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { AUDIENCE_OPTIONS } from '@/components/composer/AudienceSheet';
import { FormScreen, ScreenHeader } from '@/components/containers';
import { PositionCard } from '@/components/map/PositionCard';
import { PositionPicker } from '@/components/map/PositionPicker';
import { ChipRow, FormTextField, RadioRow, RowGroup } from '@/components/ui';
import { MAP_ZOOM, SPOT_LIMITS } from '@/constants/map';
import type { Spot, SpotVisibility } from '@/dtos';
import { useSpotForm } from '@/hooks/spot/use-spot-form';
import { useMe } from '@/stores/session.store';
import { formatCoordinates, type Coordinates } from '@/utils/spot/geo';
import { spotSchema } from '@/utils/spot/spot';

import { SPOT_TYPES } from './spot-types';

const TYPE_OPTIONS = spotSchema.shape.type.options.map((value) => ({ value, ...SPOT_TYPES[value] }));

/** Edits `spot`, or adds a spot at `initialPosition` without one. */
export function SpotForm({ initialPosition, spot }: { initialPosition: Coordinates; spot?: Spot }) {
  const { role } = useMe();
  const [position, setPosition] = useState(initialPosition);
  const [isPicking, setIsPicking] = useState(false);
  const { form, ...request } = useSpotForm(position, spot);
  const { control } = form;
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: visibilityField } = useController({ control, name: 'visibility' });
  const canChooseType = !spot && (role === 'brand' || role === 'moderator');

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function closePicker(nextPosition: Coordinates) {
    setPosition(nextPosition);
    setIsPicking(false);
  }

  if (isPicking) {
    const camera = { center: position, zoom: MAP_ZOOM.spot };
    return (
      <PositionPicker initialCamera={camera} onPick={closePicker} onCancel={() => closePicker(position)} />
    );
  }

  return (
    <FormScreen
      header={<ScreenHeader title={spot ? 'Edit spot' : 'New spot'} />}
      footer={<SubmitButton label={spot ? 'Save changes' : 'Add spot'} request={request} />}
    >
      <PositionCard
        position={position}
        type={typeField.value}
        title={formatCoordinates(position)}
        actionLabel="Move"
        onPress={openPicker}
      />
      {canChooseType && (
        <ChipRow
          options={TYPE_OPTIONS}
          value={typeField.value}
          onChange={typeField.onChange}
          className="-mx-4"
        />
      )}
      <FormTextField control={control} name="name" label="Name" placeholder="What do you call it?" />
      {typeField.value === 'community' && (
        <VisibilityField value={visibilityField.value} onChange={visibilityField.onChange} />
      )}
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="What makes it worth a visit?"
        characterLimit={SPOT_LIMITS.description}
        multiline
      />
      <FormTextField
        control={control}
        name="city"
        label="City (optional)"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address (optional)"
        autoCapitalize="words"
        autoComplete="off"
      />
    </FormScreen>
  );
}

function VisibilityField({
  value,
  onChange,
}: {
  value: SpotVisibility;
  onChange: (value: SpotVisibility) => void;
}) {
  return (
    <RowGroup title="Who can see this">
      <View role="radiogroup">
        <RadioRow
          {...AUDIENCE_OPTIONS.buddies}
          selected={value === 'buddies'}
          onPress={() => onChange('buddies')}
        />
        <RadioRow
          icon={AUDIENCE_OPTIONS.members.icon}
          title="Public"
          subtitle="All members, without your name"
          selected={value === 'public'}
          onPress={() => onChange('public')}
        />
      </View>
    </RowGroup>
  );
}
