import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button} from '../../components';
import {createStylesHook} from '../../hooks/createStylesHook';
import {useServices} from '../../services/ServicesContext';
import {SPACING} from '../../utils/sizes';
import type {StudioCamera} from './useStudioCamera';

export function CameraProblem({
  camera: {status, setEnabled},
}: {
  camera: StudioCamera;
}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {permissions} = useServices();
  if (status !== 'denied' && status !== 'failed') {
    return null;
  }
  const buttonProps =
    status === 'denied'
      ? {
          label: t('common.openSettings'),
          onPress: () => permissions.openSettings(),
        }
      : {label: t('common.retry'), onPress: () => setEnabled(true)};
  return (
    <View role="status" style={styles.bar}>
      <AppText
        variant="caption"
        maxFontSizeMultiplier={1.4}
        style={styles.message}>
        {t(`studio.camera.${status}`)}
      </AppText>
      <Button
        isCompact
        variant="plain"
        {...buttonProps}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    backgroundColor: palette.surface,
  },
  message: {flex: 1},
  button: {maxWidth: '60%'},
}));
