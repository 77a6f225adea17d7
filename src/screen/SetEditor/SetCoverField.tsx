import {useFormikContext} from 'formik';
import uniqBy from 'lodash/uniqBy';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, Touchable} from '../../components';
import {retainMedia} from '../../core/media';
import {describeMediaError} from '../../core/media/describeMediaError';
import {pickAndImportPhoto} from '../../core/media/pickAndImportPhoto';
import {getSetCover} from '../../domain/set/setCover';
import type {SetFormValues} from '../../domain/set/setForm';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {RADIUS, SPACING} from '../../utils/sizes';
import {showToast} from '../../utils/toast';
import {MoveThumbnail} from '../../widgets/MoveCover';

export function SetCoverField(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const movesById = useAppSelector(state => state.moves);
  const {values, setFieldValue} = useFormikContext<SetFormValues>();
  const [isImporting, setIsImporting] = useState(false);
  const {coverPath} = values;

  // Releasing the lease deletes a photo that no saved set references.
  useEffect(
    () => dispatch(retainMedia(coverPath ? [coverPath] : [])),
    [coverPath, dispatch],
  );

  async function choosePhoto(): Promise<void> {
    setIsImporting(true);
    try {
      const photoPath = await dispatch(pickAndImportPhoto());
      if (photoPath) {
        setFieldValue('coverPath', photoPath);
      }
    } catch (error) {
      showToast('error', describeMediaError(error, t));
    } finally {
      setIsImporting(false);
    }
  }

  const moveOptions = values.items
    .flatMap(item => movesById[item.moveId] ?? [])
    .map(move => ({
      path: move.coverPath,
      label: t('sets.cover.fromMove', {name: move.name}),
    }));
  const options = uniqBy(
    [...moveOptions, {path: coverPath, label: t('sets.cover.current')}],
    option => option.path,
  ).filter(option => option.path);
  const selectedPath = getSetCover(values, movesById).coverPath;

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('sets.cover.label')}</AppText>
      {options.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('sets.cover.label')}
          style={styles.options}>
          {options.map(({path, label}) => (
            <Touchable
              key={path}
              role="radio"
              aria-label={label}
              aria-checked={path === selectedPath}
              onPress={() => setFieldValue('coverPath', path)}
              style={[styles.option, path === selectedPath && styles.selected]}>
              <MoveThumbnail move={{id: values.id, coverPath: path}} />
            </Touchable>
          ))}
        </View>
      )}
      <View style={styles.options}>
        <Button
          isCompact
          variant="secondary"
          icon="image-plus"
          label={t('sets.cover.choosePhoto')}
          isBusy={isImporting}
          onPress={choosePhoto}
        />
        {coverPath !== undefined && (
          <Button
            isCompact
            variant="plain"
            label={t('sets.cover.reset')}
            onPress={() => setFieldValue('coverPath', undefined)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  field: {gap: 6},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs},
  option: {
    padding: 2,
    borderRadius: RADIUS.md + 4,
    borderWidth: 2,
    borderColor: palette.divider,
  },
  selected: {borderColor: palette.accent},
}));
