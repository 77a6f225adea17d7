import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, type IconName} from '../../../components';
import type {
  CommandName,
  EditorStatus,
} from '../../../domain/workbook/notes/messages';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {RADIUS, SPACING} from '../../../utils/sizes';
import type {InsertSheetName} from './InsertSheets';
import {ScrollingRow} from './ScrollingRow';

const INSERT_BUTTONS = [
  {name: 'count', icon: 'numeric-8-circle-outline'},
  {name: 'move', icon: 'human-female-dance'},
  {name: 'picture', icon: 'image-outline'},
] as const;

const COMMAND_ICONS: Record<CommandName, IconName> = {
  bold: 'format-bold',
  italic: 'format-italic',
  underline: 'format-underline',
  highlight: 'marker',
  bulletList: 'format-list-bulleted',
  orderedList: 'format-list-numbered',
  taskList: 'format-list-checks',
  outdent: 'format-indent-decrease',
  indent: 'format-indent-increase',
  title: 'format-header-1',
  heading: 'format-header-2',
  subheading: 'format-header-3',
  quote: 'format-quote-close',
  undo: 'undo',
  redo: 'redo',
};

const COMMAND_GROUPS: CommandName[][] = [
  ['bold', 'italic', 'underline', 'highlight'],
  ['bulletList', 'orderedList', 'taskList', 'outdent', 'indent'],
  ['title', 'heading', 'subheading', 'quote'],
];
const STATELESS_COMMANDS: CommandName[] = ['outdent', 'indent', 'undo', 'redo'];

interface ToolbarProps {
  status: EditorStatus;
  onInsert(name: InsertSheetName): void;
  onCommand(name: CommandName): void;
}

export function Toolbar({
  status: {activeCommands, disabledCommands},
  onInsert,
  onCommand,
}: ToolbarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  function renderCommand(name: CommandName): ReactElement {
    const isToggle = !STATELESS_COMMANDS.includes(name);
    const isActive = activeCommands.includes(name);
    return (
      <IconButton
        key={name}
        icon={COMMAND_ICONS[name]}
        label={t(`workbook.toolbar.${name}`)}
        role={isToggle ? 'switch' : 'button'}
        aria-checked={isToggle ? isActive : undefined}
        variant={isActive ? 'primary' : 'plain'}
        disabled={disabledCommands.includes(name)}
        onPress={() => onCommand(name)}
        style={styles.button}
      />
    );
  }

  return (
    <View
      role="toolbar"
      aria-label={t('workbook.toolbar.label')}
      style={styles.toolbar}>
      <ScrollingRow>
        {INSERT_BUTTONS.map(({name, icon}) => (
          <IconButton
            key={name}
            variant="secondary"
            icon={icon}
            label={t(`workbook.toolbar.${name}`)}
            onPress={() => onInsert(name)}
            style={styles.button}
          />
        ))}
        {COMMAND_GROUPS.map(names => (
          <Fragment key={names[0]}>
            <View style={styles.divider} />
            {names.map(renderCommand)}
          </Fragment>
        ))}
      </ScrollingRow>
      <View style={styles.history}>
        {!disabledCommands.includes('redo') && renderCommand('redo')}
        {renderCommand('undo')}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  toolbar: {
    flexDirection: 'row',
    paddingVertical: 2,
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  button: {
    borderRadius: RADIUS.md,
    borderWidth: 3,
    borderColor: palette.surface,
  },
  divider: {
    width: 1,
    marginVertical: SPACING.md,
    marginHorizontal: SPACING.xs,
    backgroundColor: palette.divider,
  },
  history: {
    flexDirection: 'row',
    borderLeftWidth: 1,
    borderColor: palette.divider,
  },
}));
