import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';

import { Icon, Spinner, TextField } from '@/components/ui';
import { ACCOUNT_LIMITS } from '@/constants/account';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useHandleAvailability } from '@/queries/profile/use-handle-availability';
import { useMe } from '@/stores/session.store';
import { handleSchema } from '@/utils/auth/account-schemas';

const FORMAT_HINT = `${ACCOUNT_LIMITS.minHandleLength} to ${ACCOUNT_LIMITS.maxHandleLength} letters, digits or underscores.`;

/** The `handle` field of the surrounding `FormProvider`, checked for availability while the member types. */
export function HandleField() {
  const { field, fieldState } = useController<{ handle: string }>({ name: 'handle' });
  const { ref, value, onChange, onBlur } = field;
  const { data: handle, error: formatError } = handleSchema.safeParse(value);
  const currentHandle = useMe().handle;
  const debouncedHandle = useDebouncedValue(handle);
  const { data: isAvailable, isLoading } = useHandleAvailability(
    handle === debouncedHandle && handle !== currentHandle ? handle : undefined,
  );
  // A short handle is no error while the member is still typing.
  const formatMessage = formatError?.issues.find(({ code }) => code !== 'too_small')?.message;
  const takenMessage = isAvailable === false ? `@${handle} is taken. Try another.` : undefined;
  const error = fieldState.error?.message ?? formatMessage ?? takenMessage;
  const availableIcon = isAvailable && !error ? <Icon icon={CircleCheck} color="primary" /> : null;

  return (
    <TextField
      ref={ref}
      label="Handle"
      placeholder="@your_handle"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      hint={isAvailable ? `@${handle} is available.` : FORMAT_HINT}
      trailing={isLoading ? <Spinner /> : availableIcon}
    />
  );
}
