import { Flag, ShieldCheck } from 'lucide-react';

import { REPORT_REASON_LABELS } from '@/constants/moderation';
import type { CaseStatus, ModerationCase } from '@/dtos';
import { capitalise } from '@/utils/capitalise';
import { getTargetNoun } from '@/utils/moderation/moderation-text';
import { CaseTags, CaseTitle, TARGET_ICONS } from '@console/components/case/CaseSummary';
import { PageFrame } from '@console/components/layout/PageFrame';
import { MemberLink } from '@console/components/member/MemberLink';
import { DataTable } from '@console/components/table/DataTable';
import { FilterChips, FilterSelect } from '@console/components/table/Filters';
import type { Column } from '@console/components/table/Table';
import { Hint, RelativeTime } from '@console/components/ui/Text';
import { useList, useListFilter } from '@console/hooks/use-list';
import { api } from '@console/services/api';
import { createOptions, listKeys } from '@console/utils/options';

const STATUS_OPTIONS = createOptions<CaseStatus>(['closed']);
const KIND_OPTIONS = createOptions(listKeys(TARGET_ICONS), (kind) => capitalise(getTargetNoun(kind)));
const REASON_OPTIONS = createOptions(
  listKeys(REPORT_REASON_LABELS),
  (reason) => REPORT_REASON_LABELS[reason].title,
);

const columns: Column<ModerationCase>[] = [
  { header: 'Content', renderCell: (row) => <CaseTitle moderationCase={row} /> },
  { header: 'Why', className: 'w-52 xl:w-[282px]', renderCell: (row) => <CaseTags moderationCase={row} /> },
  {
    header: 'Author',
    className: 'w-52 max-xl:hidden',
    renderCell: ({ author }) => (author ? <MemberLink user={author} /> : <Hint>No author</Hint>),
  },
  {
    header: 'When',
    className: 'w-28',
    renderCell: (row) => <RelativeTime timestamp={row.closedAt ?? row.createdAt} />,
  },
];

/** The queue of cases, one per reported target. */
export function ReportsPage() {
  const status = useListFilter('status', STATUS_OPTIONS);
  const kind = useListFilter('kind', KIND_OPTIONS);
  const reason = useListFilter('reason', REASON_OPTIONS);
  const filters = { status: status.value, kind: kind.value, reason: reason.value };
  const list = useList(['cases', filters], (params) =>
    api.get('/staff/cases', { query: { ...params, ...filters } }),
  );
  const isFiltered = Object.values(filters).some(Boolean);

  return (
    <PageFrame title="Reports" subtitle="Reports about minors and illegal sales come first, then the oldest.">
      <DataTable
        label="Reports"
        list={list}
        columns={columns}
        getRowKey={(row) => row.id}
        empty={
          isFiltered
            ? { icon: Flag, title: 'No such reports', message: 'Try other filters.' }
            : { icon: ShieldCheck, title: 'All clear', message: 'New reports will show up here.' }
        }
        filters={
          <>
            <FilterChips label="Status" emptyLabel="Open" filter={status} />
            <FilterSelect label="Content" emptyLabel="All content" filter={kind} />
            <FilterSelect label="Reported for" emptyLabel="All reasons" filter={reason} />
          </>
        }
      />
    </PageFrame>
  );
}
