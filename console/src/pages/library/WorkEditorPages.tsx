import { useParams } from 'react-router';

import { PageFrame } from '@console/components/layout/PageFrame';
import { QueryView } from '@console/components/ui/States';
import { useWork } from '@console/hooks/use-work';
import { NotFoundPage } from '@console/pages/ErrorPages';
import { listKeys } from '@console/utils/options';
import { getWorkFormat, WORK_FORMATS } from '@console/utils/work';

import { WorkEditor } from './WorkEditor';

/** The editor of a new work of the format that the route names. */
export function NewWorkPage() {
  const params = useParams();
  const format = listKeys(WORK_FORMATS).find((candidate) => candidate === params.format);
  if (!format) return <NotFoundPage />;
  return (
    <PageFrame
      parent={{ to: '/library', label: 'Library' }}
      title={`New ${WORK_FORMATS[format].label.toLowerCase()}`}
      subtitle="It carries the byline “Sepal editors”."
    >
      <WorkEditor key={format} format={format} />
    </PageFrame>
  );
}

/** The editor of a stored work. */
export function EditWorkPage() {
  const { id } = useParams();
  const query = useWork();
  const noun = query.data ? WORK_FORMATS[getWorkFormat(query.data.work)].label.toLowerCase() : '';
  return (
    <PageFrame
      parent={{ to: `/library/${id}`, label: 'Preview' }}
      title={`Edit ${noun}`}
      subtitle="Members see your changes only once you publish them."
    >
      <QueryView query={query}>
        {({ work }) => <WorkEditor key={work.id} format={getWorkFormat(work)} work={work} />}
      </QueryView>
    </PageFrame>
  );
}
