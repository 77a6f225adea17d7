import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card} from '../../../components';
import type {Move} from '../../../domain/move/types';
import {createStylesHook} from '../../../hooks/createStylesHook';
import {RADIUS, SPACING} from '../../../utils/sizes';

/** A longer name may be cut off in the header, so the card repeats it. */
const MAX_HEADER_NAME_LENGTH = 24;

export function MoveNotes({move}: {move: Move}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const notes = move.notes.trim();
  return (
    <Card
      title={
        move.name.length > MAX_HEADER_NAME_LENGTH
          ? move.name
          : t('library.move.notes')
      }>
      <AppText selectable tone={notes ? 'text' : 'textMuted'}>
        {notes || t('library.move.noNotes')}
      </AppText>
      {move.tags.length > 0 && (
        <View style={styles.tags}>
          {move.tags.map(tag => (
            <View key={tag} style={styles.tag}>
              <AppText variant="caption" tone="accent">
                {tag}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentSoft,
  },
}));
