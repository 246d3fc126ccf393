@import '@fontsource/montserrat/400.css';
@import '@fontsource/montserrat/400-italic.css';
@import '@fontsource/montserrat/500.css';
@import '@fontsource/montserrat/600.css';
@import '@fontsource/montserrat/700.css';

@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    overflow-wrap: break-word;
  }

  body:has(dialog[open]) {
    overflow: hidden;
  }

  :focus-visible,
  label:has(.sr-only:focus-visible) {
    @apply outline outline-2 outline-offset-2 outline-primary;
  }
}

@layer components {
  .markdown {
    @apply space-y-4 text-article;
  }

  .markdown :is(h1, h2, h3, h4, h5, h6) {
    @apply pt-2 font-semibold text-heading;
  }

  .markdown ul {
    @apply list-disc space-y-1 pl-6;
  }

  .markdown ol {
    @apply list-decimal space-y-1 pl-6;
  }

  .markdown :is(blockquote, pre) {
    @apply whitespace-pre-wrap rounded-media bg-primary-soft px-4 py-3;
  }

  .markdown blockquote {
    @apply whitespace-normal;
  }

  .markdown :is(th, td) {
    @apply border-b border-border py-2 pr-4 text-left text-small;
  }
}
