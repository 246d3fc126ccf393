import { useQuery } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import type { Page } from '@/dtos';
import { getErrorMessage } from '@/services/api-error';
import { Button } from '@console/components/ui/Button';
import { api } from '@console/services/api';
import { formatIdentifier } from '@console/utils/format';
import type { Option } from '@console/utils/options';
import { getWorkTitle } from '@console/utils/work';

import { SelectField } from './ChoiceFields';
import type { FieldProps } from './Field';

type RecordSelectProps<Values extends FieldValues> = FieldProps<Values> & { emptyLabel: string };

async function fetchAllItems<Item>(fetchPage: (cursor?: string) => Promise<Page<Item>>): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

const optionLoaders = {
  async articles(): Promise<Option[]> {
    const works = await fetchAllItems((cursor) =>
      api.get('/staff/works', { query: { kind: 'article', cursor } }),
    );
    return works.map((work) => ({
      value: work.id,
      label: getWorkTitle(work) + (work.live ? '' : ' (not published)'),
    }));
  },
  async questions(): Promise<Option[]> {
    const questions = await fetchAllItems((cursor) =>
      api.get('/staff/quiz/questions', { query: { cursor } }),
    );
    return questions.map(({ id, category, text }) => ({
      value: id,
      label: `${formatIdentifier(category)}: ${text}`,
    }));
  },
};

/** A field that holds the id of an article or a quiz question, chosen from all of them in alphabetical order. */
export function RecordSelectField<Values extends FieldValues>({
  source,
  emptyLabel,
  hint,
  ...props
}: RecordSelectProps<Values> & { source: keyof typeof optionLoaders }) {
  const query = useQuery({ queryKey: ['options', source], queryFn: optionLoaders[source] });
  const options = query.data?.toSorted((first, second) => first.label.localeCompare(second.label)) ?? [];
  return (
    <div className="space-y-2">
      <SelectField
        {...props}
        options={options}
        emptyLabel={query.isPending ? 'Loading…' : emptyLabel}
        hint={query.isError ? getErrorMessage(query.error) : hint}
      />
      {query.isError && (
        <Button compact variant="secondary" label="Load the choices again" onClick={() => query.refetch()} />
      )}
    </div>
  );
}
