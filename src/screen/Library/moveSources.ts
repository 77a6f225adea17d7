import type {TFunction} from 'i18next';
import type {IconName, SheetAction} from '../../components';

export const MOVE_SOURCE_ROUTES = ['Film', 'ImportClips', 'PasteLink'] as const;
export type MoveSourceRoute = (typeof MOVE_SOURCE_ROUTES)[number];

const SOURCE_ICONS: Record<MoveSourceRoute, IconName> = {
  Film: 'video',
  ImportClips: 'image-multiple',
  PasteLink: 'link-variant',
};

export function createSourceActions(
  routes: readonly MoveSourceRoute[],
  onChoose: (route: MoveSourceRoute) => void,
  t: TFunction,
): SheetAction[] {
  return routes.map(route => ({
    label: t(`library.add.${route}.label`),
    description: t(`library.add.${route}.description`),
    icon: SOURCE_ICONS[route],
    onPress: () => onChoose(route),
  }));
}
