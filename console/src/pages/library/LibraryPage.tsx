import { BookOpen, Plus } from 'lucide-react';

import { SECTION_LABELS } from '@/constants/knowledge';
import type { ArticleSection } from '@/dtos';
import { PageFrame } from '@console/components/layout/PageFrame';
import { DataTable } from '@console/components/table/DataTable';
import { FilterSelect } from '@console/components/table/Filters';
import { ButtonLink } from '@console/components/ui/Button';
import { WORK_STATUS_OPTIONS, workColumns } from '@console/components/work/WorkSummary';
import { useList, useListFilter } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { createOptions, listKeys, type Option } from '@console/utils/options';
import { WORK_FORMATS } from '@console/utils/work';

const CATEGORY_OPTIONS: Option<ArticleSection | 'recipe'>[] = [
  ...createOptions(listKeys(SECTION_LABELS), (section) => SECTION_LABELS[section]),
  { value: 'recipe', label: 'Recipe' },
];

/** Every work that staff may see, with the links to the four editors. */
export function LibraryPage() {
  const status = useListFilter('status', WORK_STATUS_OPTIONS);
  const category = useListFilter('category', CATEGORY_OPTIONS);
  const filters = {
    status: status.value,
    ...(category.value === 'recipe' ? { kind: category.value } : { section: category.value }),
  };
  const list = useList(['works', filters], (params) =>
    api.get('/staff/works', { query: { ...params, ...filters } }),
  );

  return (
    <PageFrame
      title="Library"
      subtitle="Everything members read and watch in Learn."
      actions={listKeys(WORK_FORMATS).map((format) => (
        <ButtonLink
          key={format}
          variant={format === 'article' ? 'primary' : 'secondary'}
          icon={Plus}
          to={`new/${format}`}
          label={WORK_FORMATS[format].label}
        />
      ))}
    >
      <DataTable
        label="Library"
        list={list}
        columns={workColumns}
        getRowKey={(work) => work.id}
        empty={{
          icon: BookOpen,
          title: 'Nothing here yet',
          message: 'Try other filters, or write something new.',
        }}
        filters={
          <>
            <FilterSelect label="Section" emptyLabel="All sections" filter={category} />
            <FilterSelect label="Status" emptyLabel="Any status" filter={status} />
          </>
        }
      />
    </PageFrame>
  );
}
