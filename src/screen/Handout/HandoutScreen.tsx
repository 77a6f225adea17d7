import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ScreenFrame} from '../../components';
import {loadHandoutContent} from '../../core/document/loadHandoutContent';
import {getDefaultPaper} from '../../domain/document/pageSetup';
import type {Routine} from '../../domain/routine/types';
import {createHandout} from '../../domain/workbook/handout/createHandout';
import {
  HANDOUT_PARTS,
  type HandoutContent,
  type HandoutOptions,
} from '../../domain/workbook/handout/types';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../utils/routes';
import {showToast} from '../../utils/toast';
import {DocumentPreview} from '../../widgets/DocumentPreview';
import {OptionsSheet} from './OptionsSheet';

/** Loads again when the notes change, as the editor's last save may be late. */
function useHandoutContent(routine: Routine): HandoutContent | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const workbookHtml = useAppSelector(
    ({workbooks}) => workbooks[routine.id]?.html ?? '',
  );
  const [content, setContent] = useState<HandoutContent | null>(null);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadHandoutContent(routine, workbookHtml)).then(loadedContent => {
      const count = loadedContent.missingPictureCount;
      if (isCurrent) {
        setContent(loadedContent);
        if (count > 0) {
          showToast('info', t('handout.missingPictures', {count}));
        }
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, routine, t, workbookHtml]);

  return content;
}

function Handout({routine}: {routine: Routine}): ReactElement {
  const {t} = useTranslation();
  const content = useHandoutContent(routine);
  const [isChoosing, setIsChoosing] = useState(false);
  const [options, setOptions] = useState<HandoutOptions>(() => ({
    paper: getDefaultPaper(),
    orientation: 'portrait',
    parts: HANDOUT_PARTS,
    isBlank: false,
  }));
  const handout = useMemo(
    () => content && createHandout(content, options, t),
    [content, options, t],
  );

  return (
    <>
      <DocumentPreview
        printDocument={handout}
        secondaryAction={
          <Button
            variant="secondary"
            icon="tune-variant"
            label={t('handout.options.title')}
            onPress={() => setIsChoosing(true)}
          />
        }
      />
      <OptionsSheet
        initialOptions={options}
        isOpen={isChoosing}
        onClose={chosenOptions => {
          setOptions(chosenOptions);
          setIsChoosing(false);
        }}
      />
    </>
  );
}

export function HandoutScreen({route}: ScreenProps<'Handout'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const routine: Routine | undefined = useAppSelector(
    ({routines}) => routines[route.params.routineId],
  );
  return (
    <ScreenFrame
      layout="fill"
      title={t('handout.title')}
      subtitle={routine?.name}
      onBack={navigation.goBack}>
      {routine ? (
        <Handout routine={routine} />
      ) : (
        <EmptyState
          icon="notebook-outline"
          title={t('workbook.routineDeleted')}
        />
      )}
    </ScreenFrame>
  );
}
