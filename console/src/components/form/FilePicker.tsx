import { type File, LoaderCircle, Upload } from 'lucide-react';
import type { ComponentProps } from 'react';
import { twJoin } from 'tailwind-merge';

import { IconBadge } from '@console/components/ui/Pictures';

interface FilePickerProps extends Pick<ComponentProps<'input'>, 'id' | 'accept' | 'aria-describedby'> {
  title: string;
  hint: string;
  isBusy: boolean;
  onPick: (file: File) => void;
}

/** An area that takes one file by click, keyboard or drop. */
export function FilePicker({ title, hint, isBusy, onPick, ...inputProps }: FilePickerProps) {
  function pickFirstFile(files: FileList | null) {
    if (files?.[0] && !isBusy) onPick(files[0]);
  }

  return (
    <label
      onDragOver={(event) => event.preventDefault()}
      onDrop={(event) => {
        event.preventDefault();
        pickFirstFile(event.dataTransfer.files);
      }}
      className="relative flex min-w-0 flex-1 cursor-pointer items-center gap-3 rounded-field border border-dashed border-foreground-muted/50 p-4 hover:bg-background"
    >
      <span className={twJoin(isBusy && 'animate-spin')}>
        <IconBadge icon={isBusy ? LoaderCircle : Upload} />
      </span>
      <span aria-live="polite" className="min-w-0 text-small">
        <span className="block font-semibold">{title}</span>
        <span className="text-foreground-muted">{hint}</span>
      </span>
      <input
        type="file"
        className="sr-only"
        onChange={({ target }) => {
          pickFirstFile(target.files);
          // Choosing the same file again, once corrected, must emit another change event.
          target.value = '';
        }}
        {...inputProps}
      />
    </label>
  );
}
