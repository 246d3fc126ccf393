import { ScreenHeader } from '@/components/containers';
import { Wordmark } from '@/components/ui';

/** The header of a signed-out form: the back button and Sepal's logotype. */
export function AuthHeader() {
  return <ScreenHeader actions={<Wordmark size={24} />} />;
}
