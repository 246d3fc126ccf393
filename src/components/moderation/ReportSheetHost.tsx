import { onlineManager, useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { View } from 'react-native';

import { SubmitButton } from '@/components/auth/SubmitButton';
import { Button, FormTextField, ListRow, Notice, Sheet, SwitchRow, Text } from '@/components/ui';
import { MAX_REPORT_NOTE_CHARACTERS } from '@/constants/moderation';
import type { ReportReason } from '@/dtos';
import { useRequestForm } from '@/hooks/use-request-form';
import { useOutbox } from '@/outbox/use-outbox';
import { removeCachedTarget } from '@/queries/moderation/remove-cached-target';
import { removeCachedMember } from '@/queries/people/remove-cached-member';
import { closeReportSheet, useReportSheetStore, type ReportSubject } from '@/stores/report-sheet.store';
import { showToast } from '@/stores/toast.store';
import { reportNoteSchema } from '@/utils/moderation/moderation-schemas';
import { getTargetNoun } from '@/utils/moderation/moderation-text';

import { reasonLabels, reportReasons } from './report-reasons';

function useQueueReport({ kind, id, author }: ReportSubject) {
  const outbox = useOutbox();
  const queryClient = useQueryClient();

  return async (reason: ReportReason, note: string, shouldBlock: boolean) => {
    const target = { kind, id };
    await outbox.enqueue('report', { report: { target, reason, note }, authorId: author?.id });
    removeCachedTarget(queryClient, target);
    if (author && shouldBlock) {
      await outbox.enqueue('block', { id: author.id, handle: author.handle });
      removeCachedMember(queryClient, author);
    }
    const message = onlineManager.isOnline()
      ? 'Thanks. Our moderators will take a look.'
      : 'Thanks. We’ll send your report when you’re back online.';
    showToast(message, { tone: 'success' });
  };
}

function ReportSheet({ subject, isVisible }: { subject: ReportSubject; isVisible: boolean }) {
  const queueReport = useQueueReport(subject);
  const [reason, setReason] = useState<ReportReason>();
  const [shouldBlock, setShouldBlock] = useState(false);
  const request = useRequestForm({
    schema: reportNoteSchema,
    defaultValues: { note: '' },
    async onSubmit({ note }) {
      // The button stays on screen during the closing animation.
      if (!reason || !isVisible) return;
      await queueReport(reason, note, shouldBlock);
      closeReportSheet();
    },
  });

  return (
    <Sheet visible={isVisible} title={`Report ${getTargetNoun(subject.kind)}`} onClose={closeReportSheet}>
      <Text color="foreground-muted">
        {reason ? 'Only moderators read your report.' : 'What’s wrong? We never say who reported.'}
      </Text>
      {reason ? (
        <>
          <ListRow
            {...reasonLabels[reason]}
            trailing={<Button compact variant="text" label="Change" onPress={() => setReason(undefined)} />}
          />
          {reason === 'minor' && (
            <Notice tone="accent" icon={Phone} message="If a child is in danger right now, call 110 first." />
          )}
          <FormTextField
            multiline
            control={request.form.control}
            name="note"
            label="Note (optional)"
            placeholder="Anything that helps us understand"
            characterLimit={MAX_REPORT_NOTE_CHARACTERS}
          />
          {subject.author && (
            <SwitchRow
              icon={Ban}
              title={`Also block @${subject.author.handle}`}
              subtitle="You won’t see each other"
              value={shouldBlock}
              onChange={setShouldBlock}
            />
          )}
          <SubmitButton label="Send report" request={request} />
        </>
      ) : (
        <View>
          {reportReasons.map((option) => (
            <ListRow key={option} {...reasonLabels[option]} onPress={() => setReason(option)} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

/** Renders the sheet of `openReportSheet`. A typed note stays until something else is reported. */
export function ReportSheetHost() {
  const { subject, isVisible } = useReportSheetStore();
  return subject && <ReportSheet key={subject.id} subject={subject} isVisible={isVisible} />;
}
