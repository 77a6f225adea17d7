import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button, IconButton, TextField} from '../../components';
import {MAX_LINK_TEXT_LENGTH} from '../../domain/link/types';
import {useServices} from '../../services/ServicesContext';

interface LinkFieldProps {
  text: string;
  hasLink: boolean;
  onChangeText(text: string): void;
}

export function LinkField({
  text,
  hasLink,
  onChangeText,
}: LinkFieldProps): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);

  function changeText(newText: string): void {
    setIsClipboardEmpty(false);
    // One character past the limit reports it, without laying out megabytes.
    onChangeText(newText.slice(0, MAX_LINK_TEXT_LENGTH + 1));
  }

  async function pasteClipboard(): Promise<void> {
    Keyboard.dismiss();
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim()) {
      changeText(clipboardText.trim());
    } else {
      setIsClipboardEmpty(true);
    }
  }

  function getErrorMessage(): string | undefined {
    if (isClipboardEmpty) {
      return t('link.errors.emptyClipboard');
    }
    if (text.length > MAX_LINK_TEXT_LENGTH) {
      return t('link.errors.tooLong');
    }
    return text.trim() && !hasLink ? t('link.errors.noLink') : undefined;
  }

  return (
    <>
      <TextField
        // A single-line field drops line breaks, which joins a link to the next word.
        multiline
        submitBehavior="blurAndSubmit"
        label={t('link.field')}
        placeholder={t('link.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        numberOfLines={3}
        value={text}
        onChangeText={changeText}
        error={getErrorMessage()}
        trailing={
          text !== '' && (
            <IconButton
              icon="close"
              label={t('link.clear')}
              onPress={() => changeText('')}
            />
          )
        }
      />
      {!hasLink && (
        <Button
          icon="content-paste"
          label={t('link.paste')}
          onPress={pasteClipboard}
        />
      )}
    </>
  );
}
