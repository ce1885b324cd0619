import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../store/api/api';
import ActionButton from '../kit/ActionButton';
import Signpost from '../kit/Signpost';

function Crashed({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const restart = (): void => {
    // What was being shown may be what broke it.
    dispatch(api.util.resetApiState());
    onRestart();
  };
  return (
    <Signpost icon="alert" tone="bad" title={t('common.crashTitle')} text={t('common.crashText')}>
      <ActionButton label={t('common.restart')} onPress={restart} />
    </Signpost>
  );
}

interface Props {
  children: ReactNode;
  onError?: (error: unknown) => void;
}

interface State {
  crashed: boolean;
}

export default class CrashBoundary extends Component<Props, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError?.(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRestart={() => this.setState({ crashed: false })} />;
  }
}
