import {useMemo, useState, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';
import {Chip, IconButton, TextField} from '../../components';
import {tagsSchema} from '../../domain/move/moveSchema';
import {
  listLibraryTags,
  MAX_TAG_LENGTH,
  mergeTags,
  parseTags,
  suggestTags,
} from '../../domain/move/tags';
import {useAppSelector} from '../../hooks/useStore';
import {SPACING} from '../../utils/sizes';

const MAX_SUGGESTION_COUNT = 6;
const TRAILING_SEPARATOR = /[,;，、]$/;

interface TagInputProps {
  initialTags: string[];
  label?: string;
  /** `tags` includes the text being typed, so that saving never drops it. */
  onChange(tags: string[]): void;
  ref?: Ref<TextInput>;
}

export function TagInput({
  initialTags,
  label,
  onChange,
  ref,
}: TagInputProps): ReactElement {
  const {t} = useTranslation();
  const moves = useAppSelector(state => state.moves);
  const libraryTags = useMemo(
    () => listLibraryTags(Object.values(moves)),
    [moves],
  );
  const [chosenTags, setChosenTags] = useState(initialTags);
  const [text, setText] = useState('');
  const isTextValid = tagsSchema.isValidSync(parseTags(text));
  const suggestions = suggestTags(libraryTags, chosenTags, text).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );

  function updateValue(nextTags: string[], nextText: string): void {
    setChosenTags(nextTags);
    setText(nextText);
    onChange(mergeTags(nextTags, parseTags(nextText), libraryTags));
  }

  function addTags(tagText: string): void {
    const newTags = parseTags(tagText);
    if (tagsSchema.isValidSync(newTags)) {
      updateValue(mergeTags(chosenTags, newTags, libraryTags), '');
    } else {
      updateValue(chosenTags, tagText);
    }
  }

  function handleTextChange(nextText: string): void {
    if (TRAILING_SEPARATOR.test(nextText)) {
      addTags(nextText);
    } else {
      updateValue(chosenTags, nextText);
    }
  }

  return (
    <View>
      <TextField
        ref={ref}
        label={label ?? t('moveEditor.tags.label')}
        placeholder={t('moveEditor.tags.placeholder')}
        value={text}
        error={
          isTextValid
            ? undefined
            : t('moveEditor.tags.tooLong', {maxLength: MAX_TAG_LENGTH})
        }
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior={text ? 'submit' : 'blurAndSubmit'}
        onChangeText={handleTextChange}
        onSubmitEditing={() => addTags(text)}
        trailing={
          text !== '' && (
            <IconButton
              icon="plus"
              label={t('moveEditor.tags.addTyped')}
              onPress={() => addTags(text)}
            />
          )
        }
      />
      <View style={styles.chips}>
        {chosenTags.map(tag => (
          <Chip
            key={tag}
            label={tag}
            isSelected
            trailingIcon="close"
            onPress={() =>
              updateValue(
                chosenTags.filter(other => other !== tag),
                text,
              )
            }
          />
        ))}
        {suggestions.map(tag => (
          <Chip
            key={tag}
            label={tag}
            isSelected={false}
            icon="plus"
            onPress={() => updateValue([...chosenTags, tag], '')}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
