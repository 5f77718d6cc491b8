import type { ReactElement } from 'react';
import { SOURCE_TYPE_LABELS } from '../../constants/labels';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../context/toast';
import { useOpenFacet } from '../../hooks/useOpenFacet';
import type { Source } from '../../types/quote';
import { parseWebUrl } from '../../utils/webUrl';
import { ListRow } from '../common/ListRow';
import { SOURCE_TYPE_ICONS } from '../quote/sourceIcons';

interface SourceRowProps {
  source: Source;
  author: string | null;
}

/** A source with a title opens its other quotes. */
export function SourceRow({
  source: { type, title, detail },
  author,
}: SourceRowProps): ReactElement {
  const openFacet = useOpenFacet();
  const icon = SOURCE_TYPE_ICONS[type];
  const typeLabel = SOURCE_TYPE_LABELS[type];
  if (title === null) {
    return <ListRow icon={icon} title={typeLabel} subtitle={detail} />;
  }
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={detail === null ? typeLabel : `${typeLabel} · ${detail}`}
      trailingIcon="chevron-right"
      onPress={() => openFacet({ kind: 'source', name: title, author })}
    />
  );
}

export function SourceUrlRow({ url }: { url: string }): ReactElement {
  const { linkService } = useServices();
  const webUrl = parseWebUrl(url);
  if (webUrl === null) {
    return <ListRow icon="link-variant" title="Link" subtitle={url} />;
  }
  return (
    <ListRow
      role="link"
      icon="link-variant"
      title="Open the source"
      subtitle={url}
      numberOfLines={2}
      trailingIcon="open-in-new"
      onPress={() => linkService.openUrl(webUrl).catch(showErrorToast)}
    />
  );
}
