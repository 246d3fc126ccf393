import { View } from 'react-native';

import { Button, Notice } from '@/components/ui';

interface SubmitButtonProps {
  label: string;
  variant?: 'primary' | 'danger';
  /** The result of `useRequestForm`. */
  request: { isSubmitting: boolean; formError?: string; submitForm: () => void };
}

/** A form's submit button, below the failure that belongs to no field. */
export function SubmitButton({ label, variant, request }: SubmitButtonProps) {
  return (
    <View className="gap-3">
      {request.formError !== undefined && <Notice tone="danger" message={request.formError} />}
      <Button label={label} variant={variant} loading={request.isSubmitting} onPress={request.submitForm} />
    </View>
  );
}
