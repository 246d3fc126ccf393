import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useNavigate } from 'react-router';

import type { Work } from '@/dtos';
import { api } from '@console/services/api';
import { queryClient } from '@console/services/query-client';
import { showToast } from '@console/stores/toast.store';
import { WORK_FORMATS, type WorkFormat } from '@console/utils/work';
import {
  convertWorkValues,
  createWorkValues,
  mapWorkFieldName,
  type WorkValues,
} from '@console/utils/work-values';

import { useStaffForm } from './use-staff-form';

type WorkInput = ReturnType<typeof convertWorkValues>;

function updateWork({ id, version }: Work, input: WorkInput): Promise<Work> {
  return api.put('/staff/works/{id}', { path: { id }, body: { ...input, baseVersion: version } });
}

/** Holds the form of a work, saves and publishes it, and resolves a version conflict. */
export function useWorkEditor(format: WorkFormat, initialWork?: Work) {
  const navigate = useNavigate();
  const [clientId] = useState(() => crypto.randomUUID());
  const hasAttemptedCreation = useRef(false);
  const [savedWork, setSavedWork] = useState(initialWork);
  const staffForm = useStaffForm<WorkValues>({
    defaultValues: createWorkValues(format, initialWork),
    mapFieldName: mapWorkFieldName,
  });

  async function createWork(input: WorkInput): Promise<Work> {
    const isRetry = hasAttemptedCreation.current;
    hasAttemptedCreation.current = true;
    const work = await api.post('/staff/works', {
      body: { ...input, clientId, kind: WORK_FORMATS[format].kind },
    });
    // After a lost response, a repeated clientId returns the content of the first attempt.
    return isRetry ? updateWork(work, input) : work;
  }

  async function saveWork(values: WorkValues): Promise<Work> {
    const input = convertWorkValues(values, savedWork);
    const work = await (savedWork ? updateWork(savedWork, input) : createWork(input));
    setSavedWork(work);
    showToast(work.status === 'published' ? 'Nothing has changed' : 'Saved, not published yet');
    return work;
  }

  async function openPreview({ id }: Work) {
    await navigate(`/library/${id}`, { replace: true });
    await queryClient.invalidateQueries();
  }

  async function saveDraft(values: WorkValues) {
    await openPreview(await saveWork(values));
  }

  async function saveAndPublish(values: WorkValues) {
    const work = await saveWork(values);
    if (work.status !== 'published') {
      await api.post('/staff/works/{id}/publish', {
        path: { id: work.id },
        body: { version: work.version, reason: values.reason },
      });
      showToast('Published');
    }
    await openPreview(work);
  }

  const conflictResolution = useMutation({
    async mutationFn({ id, keepOwnInput }: { id: string; keepOwnInput: boolean }) {
      const { work } = await api.get('/staff/works/{id}', { path: { id } });
      setSavedWork(work);
      staffForm.clearFailure();
      if (keepOwnInput) showToast('Save again to replace their version');
      else staffForm.form.reset(createWorkValues(format, work));
    },
  });

  return { ...staffForm, savedWork, saveDraft, saveAndPublish, conflictResolution };
}
