import { useController } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { Checkbox } from '@/components/ui';
import type { eligibilitySchema } from '@/utils/auth/account-schemas';

import { BirthDateField } from './BirthDateField';
import { LegalLinks } from './LegalLinks';

type EligibilityValues = z.input<typeof eligibilitySchema>;

/** The birth date and rules acceptance of the surrounding `FormProvider`. */
export function EligibilityFields() {
  const birthDate = useController<EligibilityValues, 'birthDate'>({ name: 'birthDate' });
  const rules = useController<EligibilityValues, 'acceptsRules'>({ name: 'acceptsRules' });

  return (
    <>
      <BirthDateField
        value={birthDate.field.value}
        onChange={birthDate.field.onChange}
        error={birthDate.fieldState.error?.message}
      />
      <View className="rounded-card bg-surface-muted px-3.5 pt-3">
        <Checkbox
          label="I accept the community rules: adults only, be kind, and no buying or selling."
          checked={rules.field.value}
          onChange={rules.field.onChange}
          error={rules.fieldState.error?.message}
        />
        <LegalLinks color="primary" variant="smallStrong" className="pl-9" />
      </View>
    </>
  );
}
