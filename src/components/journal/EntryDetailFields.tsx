import Leaf from 'lucide-react-native/icons/leaf';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipField, FormTextField, Icon, ListRow, RowGroup, Text } from '@/components/ui';
import { AROMAS } from '@/constants/aromas';
import { METHODS, UNITS } from '@/constants/journal';
import type { EntryFormControl } from '@/hooks/journal/use-entry-editor';
import { aromaColors } from '@/theme';
import { capitalise } from '@/utils/capitalise';
import { toggleItem } from '@/utils/toggle-item';

/** The optional product, method, amount and aromas, collapsed while the entry has none. */
export function EntryDetailFields({ control }: { control: EntryFormControl }) {
  const { value: method, onChange: setMethod } = useController({ control, name: 'method' }).field;
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  const { value: aromas, onChange: setAromas } = useController({ control, name: 'aromas' }).field;
  const [product, amount] = useWatch({ control, name: ['product', 'amount'] });
  const [isExpanded, setIsExpanded] = useState([product, method, amount, ...aromas].some(Boolean));

  if (!isExpanded) {
    return (
      <RowGroup>
        <ListRow
          icon={Leaf}
          title="Add details"
          subtitle="Product, method, amount, aromas"
          trailing={<Icon icon={Plus} size={18} color="foreground-muted" />}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <FormTextField
        control={control}
        name="product"
        label="Product"
        placeholder="Its name, if you know it"
      />
      <ChipField label="Method">
        {METHODS.map((option) => (
          <Chip
            key={option}
            label={capitalise(option)}
            selected={option === method}
            onPress={() => setMethod(option === method ? null : option)}
          />
        ))}
      </ChipField>
      <FormTextField
        control={control}
        name="amount"
        label="Amount"
        inputMode="decimal"
        trailing={<Text color="foreground-muted">{unit}</Text>}
      />
      <View role="radiogroup" aria-label="Unit" className="-mt-1.5 flex-row flex-wrap gap-x-2">
        {UNITS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            selected={option === unit}
            onPress={() => setUnit(option)}
          />
        ))}
      </View>
      <ChipField label="Aromas">
        {AROMAS.map((aroma) => (
          <Chip
            key={aroma}
            label={capitalise(aroma)}
            dotColor={aromaColors[aroma]}
            selected={aromas.includes(aroma)}
            onPress={() => setAromas(toggleItem(aromas, aroma))}
          />
        ))}
      </ChipField>
    </>
  );
}
