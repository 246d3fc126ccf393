import { useController } from 'react-hook-form';

import { Chip, ChipField, Notice, Spinner } from '@/components/ui';
import { useInterests } from '@/queries/profile/use-interests';
import { toggleItem } from '@/utils/toggle-item';

/** The `interests` field of the surrounding `FormProvider`. */
export function InterestsField() {
  const { field, fieldState } = useController<{ interests: string[] }, 'interests'>({ name: 'interests' });
  const { value: selectedIds, onChange } = field;
  const { data: interests, isPending, isLoadingError, refetch } = useInterests();

  return (
    <ChipField label="Interests" error={fieldState.error?.message}>
      {isPending && <Spinner className="py-3" />}
      {isLoadingError && (
        <Notice
          message="We couldn’t load the interests."
          action={{ label: 'Try again', onPress: () => void refetch() }}
          className="flex-1"
        />
      )}
      {interests?.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={selectedIds.includes(id)}
          onPress={() => onChange(toggleItem(selectedIds, id))}
        />
      ))}
    </ChipField>
  );
}
