import type { ArticleViewProps } from '../../../src/services/types';
import { styles } from './standIns.styles';

/** A frame cannot tell its parent that a page failed, so `onError` is never called. */
export function ArticleFrame({ url, onLoad }: ArticleViewProps) {
  return (
    <iframe
      title="Article"
      src={url}
      sandbox=""
      referrerPolicy="no-referrer"
      onLoad={onLoad}
      style={styles.article}
    />
  );
}
