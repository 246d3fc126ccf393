import { Notice } from '@/components/ui';

// No-break spaces make a narrow screen wrap between the sentences.
const MESSAGE = 'For information only. Not\u00A0medical\u00A0advice.';

/** The disclaimer that every knowledge page carries. */
export function MedicalNotice({ tone = 'plain' }: { tone?: 'plain' | 'muted' }) {
  return <Notice tone={tone} message={MESSAGE} />;
}
