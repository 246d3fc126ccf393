import { Notice } from '@/components/ui';

/** The disclaimer that every knowledge page carries. */
export function MedicalNotice({ tone = 'plain' }: { tone?: 'plain' | 'muted' }) {
  return <Notice tone={tone} message="For information only. Not medical advice." />;
}
