import { ChipRow, type ChipOption } from '@/components/ui';
import { SECTION_LABELS, TOPIC_SECTIONS, type TopicSection } from '@/constants/knowledge';

const OPTIONS: ChipOption<TopicSection | undefined>[] = [
  { value: undefined, label: 'All' },
  ...TOPIC_SECTIONS.map((value) => ({ value, label: SECTION_LABELS[value] })),
];

interface SectionChipsProps {
  /** Undefined selects "All". */
  section?: TopicSection;
  onChange: (section?: TopicSection) => void;
  className?: string;
}

/** The row of article sections. */
export function SectionChips({ section, onChange, className }: SectionChipsProps) {
  return <ChipRow options={OPTIONS} value={section} onChange={onChange} className={className} />;
}
