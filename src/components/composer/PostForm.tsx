import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FormScreen, ScreenHeader } from '@/components/containers';
import { findCaptionError } from '@/utils/post/post-validation';
import { completeToken, findTokenAtCaret, type TextToken } from '@/utils/text-segments';

import { CaptionField } from './CaptionField';
import { HashtagSuggestions } from './HashtagSuggestions';

interface PostFormProps {
  title: string;
  mediaField: ReactNode;
  caption: string;
  /** The server's refusal of the caption. */
  captionError?: string;
  onChangeCaption: (caption: string) => void;
  submitButton: ReactNode;
  /** The rows under the caption. */
  children: ReactNode;
}

/** The layout of writing and editing a post. Suggestions are in the footer, which the keyboard never covers. */
export function PostForm(props: PostFormProps) {
  const { title, mediaField, caption, captionError, onChangeCaption, submitButton, children } = props;
  const [caretIndex, setCaretIndex] = useState(0);
  const token = findTokenAtCaret(caption, caretIndex);

  function completeHashtag(hashtag: TextToken, tag: string) {
    onChangeCaption(completeToken(caption, hashtag, tag));
    setCaretIndex(hashtag.start + `#${tag} `.length);
  }

  return (
    <FormScreen
      header={<ScreenHeader title={title} />}
      footer={
        <View className="gap-2">
          {token?.sigil === '#' && (
            <HashtagSuggestions word={token.word} onSelect={(tag) => completeHashtag(token, tag)} />
          )}
          {submitButton}
        </View>
      }
    >
      {mediaField}
      <CaptionField
        value={caption}
        error={findCaptionError(caption) ?? captionError}
        onChange={onChangeCaption}
        onCaretChange={setCaretIndex}
      />
      {children}
    </FormScreen>
  );
}
