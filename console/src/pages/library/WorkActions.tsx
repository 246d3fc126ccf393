import { Check, EyeOff, Pencil, Star, Trash2, Undo2 } from 'lucide-react';
import { useNavigate } from 'react-router';

import type { Work } from '@/dtos';
import { openDeleteDialog, openReasonDialog } from '@console/components/form/FormDialog';
import { ActionRow } from '@console/components/ui/ActionRow';
import { Card } from '@console/components/ui/Card';
import { Hint } from '@console/components/ui/Text';
import { api } from '@console/services/api';
import { getWorkTitle } from '@console/utils/work';

function confirmPublication({ id, version, live }: Work) {
  openReasonDialog({
    title: 'Publish this version?',
    description: live
      ? 'It replaces the version that members see now.'
      : 'Every member can read it in Learn.',
    submitLabel: 'Publish',
    successMessage: 'Published',
    onSubmit: ({ reason }) =>
      api.post('/staff/works/{id}/publish', { path: { id }, body: { version, reason } }),
  });
}

function confirmReturn({ id, version }: Work) {
  openReasonDialog({
    title: 'Return with a note',
    description: 'Say what it needs before it can be published.',
    submitLabel: 'Return',
    successMessage: 'Returned to the author',
    reasonReader: 'The author',
    onSubmit: ({ reason }) =>
      api.post('/staff/works/{id}/return', { path: { id }, body: { version, reason } }),
  });
}

function confirmFeatureChange({ id, featured }: Work) {
  openReasonDialog({
    title: featured ? 'Take this off the top of Learn?' : 'Feature this at the top of Learn?',
    submitLabel: featured ? 'Stop featuring' : 'Feature',
    successMessage: featured ? 'No longer featured' : 'Featured',
    onSubmit: ({ reason }) =>
      api.put('/staff/works/{id}/featured', { path: { id }, body: { featured: !featured, reason } }),
  });
}

function confirmUnpublication({ id, author }: Work) {
  openReasonDialog({
    title: 'Take this offline?',
    description: 'The text is kept, and can be published again.',
    submitLabel: 'Unpublish',
    successMessage: 'Unpublished',
    reasonReader: author && 'The author',
    destructive: true,
    onSubmit: (body) => api.post('/staff/works/{id}/unpublish', { path: { id }, body }),
  });
}

/** The actions that the status of `work` allows. */
export function WorkActions({ work }: { work: Work }) {
  const navigate = useNavigate();
  const { id, status, author, live } = work;
  const isWithAuthor = status === 'returned';

  function confirmDeletion() {
    openDeleteDialog(getWorkTitle(work), 'Every version is deleted for good.', async (body) => {
      await api.post('/staff/works/{id}/delete', { path: { id }, body });
      await navigate('/library', { replace: true });
    });
  }

  return (
    <Card title="Decision">
      {isWithAuthor && <Hint>The author is working on this. It comes back when they send it in again.</Hint>}
      {!isWithAuthor && status !== 'published' && (
        <ActionRow
          icon={Check}
          title="Publish"
          subtitle="This version goes live"
          onClick={() => confirmPublication(work)}
        />
      )}
      {status === 'review' && author && (
        <ActionRow
          icon={Undo2}
          title="Return"
          subtitle="With a note for the author"
          onClick={() => confirmReturn(work)}
        />
      )}
      {!isWithAuthor && (
        <ActionRow
          icon={Pencil}
          title="Edit"
          subtitle="Make a correction"
          onClick={() => navigate(`/library/${id}/edit`)}
        />
      )}
      {live && work.kind === 'article' && (
        <ActionRow
          icon={Star}
          title={work.featured ? 'Stop featuring' : 'Feature'}
          subtitle="At the top of Learn"
          onClick={() => confirmFeatureChange(work)}
        />
      )}
      {live && (
        <ActionRow
          destructive
          icon={EyeOff}
          title="Unpublish"
          subtitle="Take it offline"
          onClick={() => confirmUnpublication(work)}
        />
      )}
      {!author && (
        <ActionRow
          destructive
          icon={Trash2}
          title="Delete"
          subtitle="This can’t be undone"
          onClick={confirmDeletion}
        />
      )}
    </Card>
  );
}
