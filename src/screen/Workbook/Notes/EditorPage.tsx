import pick from 'lodash/pick';
import unionBy from 'lodash/unionBy';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {EDITOR_PAGE_HTML} from '../../../assets/editorPage.generated';
import {Spinner} from '../../../components';
import {readPicture} from '../../../core/workbook/readPicture';
import type {Routine} from '../../../domain/routine/types';
import {getChipLabel} from '../../../domain/workbook/notes/chipLabel';
import type {ChipReference} from '../../../domain/workbook/notes/markup';
import type {
  HostMessage,
  PageMessage,
} from '../../../domain/workbook/notes/messages';
import {refreshChipLabels} from '../../../domain/workbook/notes/references';
import {usePalette} from '../../../hooks/usePalette';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import type {HtmlViewHandle} from '../../../services/htmlView';
import {useServices} from '../../../services/ServicesContext';

const PAGE_COLORS = [
  'surface',
  'surfaceMuted',
  'text',
  'textMuted',
  'accent',
  'accentSoft',
  'highlight',
] as const;

export interface EditorPageHandle {
  /** Queues `message` while the page is loading. */
  sendMessage(message: HostMessage): void;
  requestFocus(): void;
}

interface EditorPageProps {
  ref?: Ref<EditorPageHandle>;
  routine: Routine;
  label: string;
  isEditable: boolean;
  isHidden?: boolean;
  /** Called each time the page loads. */
  getHtml(): string;
  onMessage?(message: PageMessage): void;
}

/** Hosts the editor's page, and supplies its content, theme, chip labels and pictures. */
export function EditorPage({
  ref,
  routine,
  label,
  isEditable,
  isHidden,
  getHtml,
  onMessage,
}: EditorPageProps): ReactElement {
  const {t} = useTranslation();
  const {HtmlView} = useServices().htmlView;
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const {fontScale} = useWindowDimensions();
  const moves = useAppSelector(state => state.moves);
  const viewRef = useRef<HtmlViewHandle>(null);
  /** Null once the page has loaded. */
  const queueRef = useRef<HostMessage[] | null>([]);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [chips, setChips] = useState<ChipReference[]>([]);

  const postMessage = useCallback((message: HostMessage) => {
    viewRef.current?.postMessage(JSON.stringify(message));
  }, []);

  const postAppearance = useCallback(() => {
    const cssVariables = {
      ...pick(palette, PAGE_COLORS),
      colorScheme: palette.isDark ? 'dark' : 'light',
      fontScale: String(fontScale),
    };
    postMessage({type: 'setAppearance', cssVariables});
  }, [fontScale, palette, postMessage]);
  useEffect(postAppearance, [postAppearance]);

  useEffect(() => {
    if (chips.length > 0 && !isHidden) {
      const labelsById = Object.fromEntries(
        chips.map(chip => [chip.id, getChipLabel(chip, {routine, moves, t})]),
      );
      postMessage({type: 'chipLabels', labelsById});
    }
  }, [chips, isHidden, moves, postMessage, routine, t]);

  useImperativeHandle(ref, () => {
    function sendMessage(message: HostMessage): void {
      if (queueRef.current) {
        queueRef.current.push(message);
      } else {
        postMessage(message);
      }
    }
    function requestFocus(): void {
      viewRef.current?.requestFocus();
      sendMessage({type: 'focus'});
    }
    return {sendMessage, requestFocus};
  }, [postMessage]);

  function loadContent(): void {
    queueRef.current ??= [];
    const html = refreshChipLabels(getHtml(), chip =>
      getChipLabel(chip, {routine, moves, t}),
    );
    const strings = {
      label,
      placeholder: t('workbook.notes.placeholder'),
      pictureMissing: t('workbook.notes.pictureMissing'),
    };
    postAppearance();
    postMessage({type: 'load', options: {html, isEditable, strings}});
  }

  async function postPicture(name: string): Promise<void> {
    const dataUri = await dispatch(readPicture(name));
    postMessage({type: 'picture', name, dataUri});
  }

  function handleMessage(data: string): void {
    const message: PageMessage = JSON.parse(data);
    switch (message.type) {
      case 'ready':
        loadContent();
        break;
      case 'document':
        queueRef.current?.forEach(postMessage);
        queueRef.current = null;
        setHasLoaded(true);
        break;
      case 'subscribeToChips':
        setChips(knownChips => unionBy(knownChips, message.chips, 'id'));
        break;
      case 'requestPicture':
        postPicture(message.name);
        break;
    }
    onMessage?.(message);
  }

  return (
    <View style={styles.page}>
      <HtmlView
        ref={viewRef}
        html={EDITOR_PAGE_HTML}
        label={label}
        isHidden={isHidden}
        isScrollEnabled={false}
        onMessage={handleMessage}
      />
      {!hasLoaded && !isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <Spinner />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
