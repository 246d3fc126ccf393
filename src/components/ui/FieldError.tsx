import { Text } from './Text';

/** A field's validation message; renders nothing without one. */
export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="small" color="danger" className="font-medium">
      {message}
    </Text>
  );
}
