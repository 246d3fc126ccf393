import type { Work, WorkStatus } from '@/dtos';
import { getThumbnailUrl } from '@/utils/knowledge/work-listing';
import { TitleCell } from '@console/components/table/Cells';
import type { Column } from '@console/components/table/Table';
import { Thumbnail } from '@console/components/ui/Pictures';
import { ModerationTag, Tag, TagRow, type Tone } from '@console/components/ui/Tag';
import { RelativeTime } from '@console/components/ui/Text';
import { createOptions, listKeys } from '@console/utils/options';
import { getWorkCategory, getWorkFormat, getWorkTitle, WORK_FORMATS } from '@console/utils/work';

const statusTags: Record<WorkStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'muted' },
  review: { label: 'In review', tone: 'accent' },
  returned: { label: 'Returned', tone: 'muted' },
  published: { label: 'Published', tone: 'primary' },
  unpublished: { label: 'Unpublished', tone: 'danger' },
};

/** Every editorial status, for filters. */
export const WORK_STATUS_OPTIONS = createOptions(listKeys(statusTags), (status) => statusTags[status].label);

/** The editorial and moderation status of a work. */
export function WorkTags({ work }: { work: Work }) {
  return (
    <TagRow>
      <Tag {...statusTags[work.status]} />
      {work.live && work.status !== 'published' && <Tag tone="primary" label="Earlier version live" />}
      {work.featured && <Tag tone="accent" label="Featured" />}
      <ModerationTag status={work.moderationStatus} />
    </TagRow>
  );
}

/** The columns of a table of works. A row links to the work below the current route. */
export const workColumns: Column<Work>[] = [
  {
    header: 'Title',
    renderCell: (work) => (
      <TitleCell
        to={work.id}
        title={getWorkTitle(work)}
        subtitle={`${getWorkCategory(work)} · ${work.byline}`}
        leading={
          <Thumbnail url={getThumbnailUrl(work.cover)} icon={WORK_FORMATS[getWorkFormat(work)].icon} />
        }
      />
    ),
  },
  { header: 'Status', className: 'w-40 xl:w-60', renderCell: (work) => <WorkTags work={work} /> },
  { header: 'Changed', className: 'w-28', renderCell: (work) => <RelativeTime timestamp={work.updatedAt} /> },
];
