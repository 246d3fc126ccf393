import { twJoin } from 'tailwind-merge';

import { Select } from '@console/components/form/ChoiceFields';
import { Button } from '@console/components/ui/Button';
import type { ListFilter } from '@console/hooks/use-list';

interface FilterProps {
  label: string;
  /** Names the list without this filter. */
  emptyLabel: string;
  filter: ListFilter;
}

/** A filter with few options, as pills. */
export function FilterChips({ label, emptyLabel, filter }: FilterProps) {
  return (
    <div role="group" aria-label={label} className="flex gap-2">
      {[{ value: '', label: emptyLabel }, ...filter.options].map((option) => {
        const isSelected = option.value === (filter.value ?? '');
        return (
          <Button
            key={option.value}
            compact
            variant={isSelected ? 'primary' : 'secondary'}
            aria-pressed={isSelected}
            label={option.label}
            onClick={() => filter.setValue(option.value)}
          />
        );
      })}
    </div>
  );
}

/** A filter with many options, as a select. */
export function FilterSelect({ label, emptyLabel, filter }: FilterProps) {
  return (
    <Select
      aria-label={label}
      emptyLabel={emptyLabel}
      options={filter.options}
      value={filter.value ?? ''}
      onChange={(event) => filter.setValue(event.target.value)}
      className={twJoin(
        'h-9 rounded-full border pl-4 font-semibold text-small',
        filter.value ? 'border-primary bg-primary-soft' : 'border-border bg-surface',
      )}
    />
  );
}
