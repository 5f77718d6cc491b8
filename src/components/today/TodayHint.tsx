import type { ReactElement } from 'react';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { WidgetOverview } from '../../services/widget/readWidget';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface TodayHintProps {
  overview: WidgetOverview;
}

interface Hint {
  icon: IconName;
  title: string;
  subtitle: string;
  routeName: 'Editor' | 'WidgetSettings';
}

const HINTS = {
  pinned: {
    icon: 'widgets-outline',
    title: 'Your widget keeps this quote',
    subtitle: 'Choose another, or rotate daily',
    routeName: 'WidgetSettings',
  },
  singleQuote: {
    icon: 'plus',
    title: 'Add a second quote',
    subtitle: 'Then each day brings a different one',
    routeName: 'Editor',
  },
  firstDay: {
    icon: 'widgets-outline',
    title: 'A new quote every day',
    subtitle: 'See it on your home screen too',
    routeName: 'WidgetSettings',
  },
} satisfies Record<string, Hint>;

/** Explains why the quote does not change, or introduces the widget before there is a history. */
export function TodayHint({ overview }: TodayHintProps): ReactElement | null {
  const navigation = useRootNavigation();
  const hint = getHint(overview);
  if (hint === null) {
    return null;
  }
  const { routeName, ...rowProps } = hint;
  return (
    <RowGroup>
      <ListRow
        {...rowProps}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate(routeName)}
      />
    </RowGroup>
  );
}

function getHint({ mode, pool, earlierDays }: WidgetOverview): Hint | null {
  if (mode === 'pinned') {
    return HINTS.pinned;
  }
  if (pool.quoteCount === 1) {
    return HINTS.singleQuote;
  }
  return earlierDays.length === 0 ? HINTS.firstDay : null;
}
