import Markdown, { type Components } from 'react-markdown';
import remarkGfm from 'remark-gfm';

import { VERDICT_LABELS } from '@/constants/knowledge';
import type { Work, WorkContent } from '@/dtos';
import { pluralise } from '@/utils/format';
import { formatCountdown } from '@/utils/knowledge/step-timer';
import { formatMinutes } from '@/utils/knowledge/work-listing';
import { MediaView } from '@console/components/ui/Pictures';
import { Tag, TagRow } from '@console/components/ui/Tag';
import { Hint, WebLink } from '@console/components/ui/Text';
import { getWorkCategory, getWorkTitle } from '@console/utils/work';

// react-markdown shows raw HTML as text. An image is only named, because loading it would contact its host.
const markdownComponents: Components = {
  h1: 'h3',
  h2: 'h3',
  a: ({ href, children }) => <WebLink href={href}>{children}</WebLink>,
  img: ({ alt }) => <Tag tone="danger" label={alt ? `Picture not allowed: ${alt}` : 'Picture not allowed'} />,
};

function RecipeDetails({ totalMinutes, servings, ingredients = [], steps = [] }: WorkContent) {
  return (
    <>
      <TagRow>
        {totalMinutes && <Tag label={formatMinutes(totalMinutes)} />}
        {servings && <Tag label={pluralise(servings, 'serving')} />}
      </TagRow>
      <h3>Ingredients</h3>
      <ul>
        {ingredients.map(({ amount, name }, index) => (
          <li key={index}>
            <span className="font-semibold">{amount}</span> {name}
          </li>
        ))}
      </ul>
      <h3>Steps</h3>
      <ol>
        {steps.map(({ text, timerSeconds }, index) => (
          <li key={index}>
            {text} {timerSeconds && <Tag tone="accent" label={`Timer ${formatCountdown(timerSeconds)}`} />}
          </li>
        ))}
      </ol>
    </>
  );
}

function Sources({ sources = [] }: WorkContent) {
  if (sources.length === 0) return null;
  return (
    <>
      <h3>Sources</h3>
      <ol className="text-small">
        {sources.map(({ title, url }, index) => (
          <li key={index}>
            <WebLink href={url}>{title || url}</WebLink>
            <Hint>{url}</Hint>
          </li>
        ))}
      </ol>
    </>
  );
}

/** A work as its readers get it. */
export function WorkView({ work }: { work: Pick<Work, 'kind' | 'content' | 'cover' | 'video'> }) {
  const { kind, content, cover, video } = work;
  return (
    <article className="mx-auto w-full max-w-2xl space-y-4">
      {video && <MediaView media={{ ...video, thumbnailUrl: cover?.url }} />}
      {cover && !video && (
        <img
          src={cover.url}
          alt={cover.altText ?? ''}
          className="aspect-video w-full rounded-media bg-surface-muted object-contain"
        />
      )}
      <TagRow>
        <Tag tone="primary" label={getWorkCategory(work)} />
        {content.episodeNumber && <Tag label={`Episode ${content.episodeNumber}`} />}
        {content.verdict && <Tag tone="accent" label={VERDICT_LABELS[content.verdict]} />}
      </TagRow>
      <h2 className="font-bold text-title">{getWorkTitle(work)}</h2>
      <p className="text-article text-foreground-muted">{content.summary}</p>
      <div className="markdown">
        {kind === 'recipe' && <RecipeDetails {...content} />}
        <Markdown remarkPlugins={[remarkGfm]} components={markdownComponents}>
          {content.body}
        </Markdown>
        <Sources {...content} />
      </div>
    </article>
  );
}
