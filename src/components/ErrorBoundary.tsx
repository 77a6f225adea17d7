import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {ScreenFrame} from './ScreenFrame';

function ErrorFallback({onReset}: {onReset(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenFrame title={t('common.appName')} onBack={onReset}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}>
        <Button label={t('common.crash.action')} onPress={onReset} />
      </EmptyState>
    </ScreenFrame>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Resetting remounts the children, which returns navigation to the Library. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onReset={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
