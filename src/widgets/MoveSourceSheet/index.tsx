import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, type SheetAction, type SheetProps} from '../../components';
import {useAppNavigation} from '../../hooks/useAppNavigation';

const SOURCES = [
  {name: 'camera', icon: 'video'},
  {name: 'photos', icon: 'image-multiple'},
  {name: 'files', icon: 'folder-play'},
  {name: 'link', icon: 'link-variant'},
] as const;

type SourceName = (typeof SOURCES)[number]['name'];

interface MoveSourceSheetProps extends Pick<
  SheetProps,
  'title' | 'isOpen' | 'onClose'
> {
  /** The move or draft whose source is replaced. Otherwise a move is added. */
  draftId?: string;
  isLinkOffered?: boolean;
  extraActions?: SheetAction[];
  /** Called once a source is chosen. Its screen opens only on true. */
  shouldOpenSource?(): boolean | Promise<boolean>;
}

export function MoveSourceSheet({
  draftId,
  isLinkOffered = true,
  extraActions = [],
  shouldOpenSource = () => true,
  ...sheetProps
}: MoveSourceSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  async function openSource(name: SourceName): Promise<void> {
    if (!(await shouldOpenSource())) {
      return;
    }
    if (name === 'camera') {
      navigation.navigate('Film', {draftId});
    } else if (name === 'link') {
      navigation.navigate('PasteLink', {draftId});
    } else {
      navigation.navigate('ImportClips', {draftId, location: name});
    }
  }

  const sourceActions = SOURCES.filter(
    ({name}) => isLinkOffered || name !== 'link',
  ).map(({name, icon}) => ({
    icon,
    label: t(`library.add.${name}.label`),
    description: t(`library.add.${name}.description`),
    onPress: () => openSource(name),
  }));

  return (
    <ActionSheet
      {...sheetProps}
      actions={[...sourceActions, ...extraActions]}
    />
  );
}
