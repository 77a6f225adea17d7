import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ChoiceChips, EmptyState, ScreenFrame} from '../../components';
import {
  createMoveDraft,
  replaceDraftSource,
  updateMoveDraft,
} from '../../core/move';
import {readLinks} from '../../domain/link/readLink';
import type {VideoLink} from '../../domain/link/types';
import type {MoveSource} from '../../domain/move/moveSource';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch} from '../../hooks/useStore';
import type {ScreenProps} from '../../utils/routes';
import {usePlayback, type PlaybackSource} from '../../widgets/Player';
import {DuplicateLinkNotice} from './DuplicateLinkNotice';
import {LinkField} from './LinkField';
import {LinkPreview} from './LinkPreview';

function getPreviewSource(link?: VideoLink): PlaybackSource {
  return link && link.kind !== 'page'
    ? {kind: 'url', url: link.url}
    : {kind: 'silent', durationMs: 0};
}

export function PasteLinkScreen({
  route,
}: ScreenProps<'PasteLink'>): ReactElement {
  const draftId = route.params?.draftId;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const [chosenUrl, setChosenUrl] = useState<string>();
  const links = useMemo(() => readLinks(text), [text]);
  const link = links.find(({url}) => url === chosenUrl) ?? links.at(0);
  const playback = usePlayback({source: getPreviewSource(link)});

  function openMoveEditor(): void {
    // The focus check ignores a second tap during the transition.
    if (!link || !navigation.isFocused()) {
      return;
    }
    const source: MoveSource = {
      sourceType: 'link',
      linkUrl: link.url,
      isPageLink: playback.error === 'notMedia' || undefined,
      durationMs: Math.round(playback.durationMs) || undefined,
    };
    if (draftId) {
      dispatch(replaceDraftSource(draftId, source));
    }
    const moveId = draftId ?? dispatch(createMoveDraft(source));
    if (link.startMs && link.startMs < playback.durationMs) {
      dispatch(updateMoveDraft(moveId, {inMs: link.startMs}));
    }
    navigation.popTo('MoveEditor', {moveId});
  }

  return (
    <ScreenFrame
      title={t('link.title')}
      onBack={navigation.goBack}
      footer={
        link && <Button label={t('link.useLink')} onPress={openMoveEditor} />
      }>
      <LinkField
        text={text}
        hasLink={link !== undefined}
        onChangeText={setText}
      />
      {links.length > 1 && (
        <ChoiceChips
          label={t('link.chooseLink', {linkCount: links.length})}
          options={links.map(({url}) => ({
            value: url,
            label: url.replace(/^https:\/\/(www\.)?/, ''),
          }))}
          value={link?.url}
          onChange={url => setChosenUrl(url)}
        />
      )}
      {link ? (
        <>
          <DuplicateLinkNotice link={link} excludedMoveId={draftId} />
          <LinkPreview link={link} playback={playback} />
        </>
      ) : (
        <EmptyState
          icon="link-variant"
          title={t('link.intro.title')}
          message={t('link.intro.message')}
        />
      )}
    </ScreenFrame>
  );
}
