import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../model/errors/AppError';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Row} from './Stack';
import {Text} from './Text';

interface ErrorBoundaryProps {
  /** Offers a Back button beside Retry. */
  onBack?(): void;
  children: ReactNode;
}

function CrashView({detail, onRetry, onBack}: {detail: string; onRetry(): void; onBack?(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
      <Text selectable variant="smallMono" color="textTertiary" align="center" numberOfLines={4}>
        {detail}
      </Text>
      <Row>
        {onBack && <Button variant="secondary" label={t('back')} onPress={onBack} />}
        <Button label={t('retry')} onPress={onRetry} />
      </Row>
    </EmptyState>
  );
}

/** Replaces children that throw while rendering with an explanation and a way out. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {detail: string | null}> {
  state: {detail: string | null} = {detail: null};

  static getDerivedStateFromError(error: unknown) {
    return {detail: getErrorMessage(error)};
  }

  render() {
    const {detail} = this.state;
    if (detail === null) {
      return this.props.children;
    }
    return (
      <CrashView
        detail={detail}
        onRetry={() => this.setState({detail: null})}
        onBack={this.props.onBack}
      />
    );
  }
}
