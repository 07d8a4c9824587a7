import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  EmptyView,
  FailureView,
  Page,
  useStyles,
  useTheme,
} from '../../components';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { selectConnection } from '../../store/market/selectors';
import { webHost } from '../../utils/webHost';
import { newsStyles } from './styles/News.styles';

export function ArticleScreen({ route }: RouteProps<'Article'>) {
  const { ArticleView } = useServices();
  const { colors } = useTheme();
  const styles = useStyles(newsStyles);
  const offline = useAppSelector(selectConnection) === 'offline';
  const [phase, setPhase] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const url = route.params.url.trim();
  const title = route.params.source || 'Article';
  const host = webHost(url);
  const [visited, setVisited] = useState(url);

  if (!host) {
    return (
      <Page title={title}>
        <EmptyView
          icon="link-variant-off"
          title="This link cannot be opened"
          message="Longwick opens only http and https pages. Look for the article on its publisher’s site."
        />
      </Page>
    );
  }
  if (offline && phase === 'loading') {
    return (
      <Page title={title} subtitle={host}>
        <EmptyView
          icon="cloud-off-outline"
          title="Offline"
          message="The article opens when you are back online."
        />
      </Page>
    );
  }

  // News sites are readable long before they finish loading, so the spinner never covers the page.
  const spinner = phase === 'loading' && (
    <ActivityIndicator
      accessible
      aria-label="Loading article"
      color={colors.onAppBar}
      style={styles.spinner}
    />
  );
  return (
    <Page title={title} subtitle={webHost(visited) ?? host} actions={spinner}>
      {phase === 'failed' ? (
        <FailureView
          title="Could not open the article"
          message="The site did not answer. Check your connection and try again."
          onRetry={() => setPhase('loading')}
        />
      ) : (
        <ArticleView
          url={url}
          onLoad={() => setPhase(now => (now === 'failed' ? now : 'loaded'))}
          onVisit={setVisited}
          onError={() => setPhase('failed')}
        />
      )}
    </Page>
  );
}
