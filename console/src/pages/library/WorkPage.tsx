import type { Work } from '@/dtos';
import { PageFrame, type ParentPage } from '@console/components/layout/PageFrame';
import { MemberLink } from '@console/components/member/MemberLink';
import { FilterChips } from '@console/components/table/Filters';
import { Card, CardColumns } from '@console/components/ui/Card';
import { Notice } from '@console/components/ui/Notice';
import { QueryView } from '@console/components/ui/States';
import { Hint } from '@console/components/ui/Text';
import { WorkTags } from '@console/components/work/WorkSummary';
import { WorkView } from '@console/components/work/WorkView';
import { useListFilter } from '@console/hooks/use-list';
import { useWork } from '@console/hooks/use-work';
import { formatDateTime } from '@console/utils/format';
import { getWorkFormat, WORK_FORMATS } from '@console/utils/work';

import { WorkActions } from './WorkActions';

const VERSION_OPTIONS = [{ value: 'live', label: 'Live version' }];

function DetailsCard({ work }: { work: Work }) {
  return (
    <Card title="Details">
      {work.author ? <MemberLink user={work.author} /> : <p className="font-semibold">{work.byline}</p>}
      <div className="space-y-1">
        <Hint>
          Version {work.version} · {work.readingMinutes} min read
        </Hint>
        <Hint>Changed {formatDateTime(work.updatedAt)}</Hint>
        {work.publishedAt && <Hint>Published {formatDateTime(work.publishedAt)}</Hint>}
      </div>
      {work.editorNote && <Notice tone="accent">Editor’s note: {work.editorNote}</Notice>}
    </Card>
  );
}

/** The preview of a work, with the editorial decisions. */
export function WorkPage({ parent }: { parent: ParentPage }) {
  const query = useWork();
  const version = useListFilter('version', VERSION_OPTIONS);
  const loadedWork = query.data?.work;

  return (
    <PageFrame
      parent={parent}
      title={loadedWork ? WORK_FORMATS[getWorkFormat(loadedWork)].label : 'Preview'}
      subtitle={loadedWork && <WorkTags work={loadedWork} />}
      actions={
        query.data?.published && <FilterChips label="Version" emptyLabel="New version" filter={version} />
      }
    >
      <QueryView query={query}>
        {({ work, published }) => {
          const shownWork = version.value && published ? published : work;
          return (
            <CardColumns
              aside={
                <>
                  {shownWork === work && <WorkActions work={work} />}
                  <DetailsCard work={shownWork} />
                </>
              }
            >
              <Card>
                <WorkView work={shownWork} />
              </Card>
            </CardColumns>
          );
        }}
      </QueryView>
    </PageFrame>
  );
}
